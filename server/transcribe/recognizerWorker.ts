// Entry point of the child process that holds the speech model. Its argument is the model directory.
import { recognizeWords } from './recognizeWords';
import { loadSpeechModel, type SpeechModel } from './speechModel';
import { serveTasks } from './workerProcess';

let model: SpeechModel | undefined;

serveTasks(async (samples: Float32Array) => {
  model ??= await loadSpeechModel(process.argv[2] ?? '');
  return recognizeWords(model, samples);
});
