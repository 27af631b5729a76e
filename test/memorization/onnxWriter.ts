// Serializes a small ONNX graph. Field numbers are those of onnx.proto3.
const FLOAT_TYPE = 1;
const INT64_TYPE = 7;
const INTS_ATTRIBUTE_TYPE = 7;
const IR_VERSION = 7;
const OPSET_VERSION = 14;

type Field = [fieldNumber: number, value: number | string | Uint8Array];

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeField([fieldNumber, value]: Field): Uint8Array {
  if (typeof value === 'number') return Buffer.from([...encodeVarint(fieldNumber * 8), ...encodeVarint(value)]);
  const bytes = Buffer.from(value);
  return Buffer.concat([Buffer.from([...encodeVarint(fieldNumber * 8 + 2), ...encodeVarint(bytes.length)]), bytes]);
}

/** `fields` maps each field number to its value, or to the values of a repeated field. */
function encodeMessage(fields: Record<number, Field[1] | Field[1][]>): Uint8Array {
  const entries = Object.entries(fields).flatMap(([fieldNumber, values]) =>
    [values].flat().map((value): Field => [Number(fieldNumber), value]),
  );
  return Buffer.concat(entries.map(encodeField));
}

export function encodeTensor(name: string, shape: number[], data: Float32Array | BigInt64Array): Uint8Array {
  const dataType = data instanceof Float32Array ? FLOAT_TYPE : INT64_TYPE;
  return encodeMessage({ 1: shape, 2: dataType, 8: name, 9: new Uint8Array(data.buffer) });
}

export function encodeNode(operator: string, inputs: string[], output: string, attributes = {}): Uint8Array {
  const encodedAttributes = Object.entries<number[]>(attributes).map(([name, integers]) =>
    encodeMessage({ 1: name, 8: integers, 20: INTS_ATTRIBUTE_TYPE }),
  );
  return encodeMessage({ 1: inputs, 2: output, 4: operator, 5: encodedAttributes });
}

/** A string in `shape` names a dynamic axis. */
export function encodeFloatValueInfo(name: string, shape: (number | string)[]): Uint8Array {
  const dimensions = shape.map((size) => encodeMessage(typeof size === 'number' ? { 1: size } : { 2: size }));
  const tensorType = encodeMessage({ 1: FLOAT_TYPE, 2: encodeMessage({ 1: dimensions }) });
  return encodeMessage({ 1: name, 2: encodeMessage({ 1: tensorType }) });
}

interface Graph {
  nodes: Uint8Array[];
  initializers: Uint8Array[];
  input: Uint8Array;
  output: Uint8Array;
}

export function encodeModel({ nodes, initializers, input, output }: Graph): Uint8Array {
  const graph = encodeMessage({ 1: nodes, 2: 'graph', 5: initializers, 11: input, 12: output });
  return encodeMessage({ 1: IR_VERSION, 7: graph, 8: encodeMessage({ 2: OPSET_VERSION }) });
}
