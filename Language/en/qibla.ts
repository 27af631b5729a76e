// English text of the Qibla compass.
export const qibla = {
  guidance: {
    turnLeft: 'Turn left {{degrees}}°',
    turnRight: 'Turn right {{degrees}}°',
    facing: 'You are facing the Qibla',
    holdFlat: 'Hold the phone flat',
    noHeading: 'Finding north…',
    unconfirmed: 'Calibrate the compass',
  },
  cardinalPoints: { north: 'N', east: 'E', south: 'S', west: 'W' },
  dialLabel: 'Compass with an arrow toward the Qibla',
  bearing: '{{degrees}}°',
  fromTrueNorth: 'from true north',
  distance: '{{distance}} km',
  toMecca: 'to Mecca',
  toKaaba: 'to the Kaaba',
  usageHint: 'Hold the phone flat, away from metal and magnets',
  calibrationHint: 'The compass may be off. Move the phone in a figure 8 to calibrate, away from metal and magnets.',
  needsPhone: 'The compass needs the phone app. Face true north, then turn clockwise by this angle.',
  noSensor: 'This device has no compass. Face true north, then turn clockwise by this angle.',
  weakField:
    'A compass is unreliable this close to the magnetic pole. Face true north, then turn clockwise by this angle.',
  atKaaba: { title: 'You are at the Kaaba', message: 'Face the Kaaba itself from where you stand.' },
  meccaCity: {
    title: 'You are in Mecca',
    message: 'Here the direction of the Kaaba changes from street to street, so it needs your exact location.',
  },
  nearKaaba: 'This close to the Kaaba, the direction changes as you move. Update your location if you have moved.',
  updateLocation: 'Update my location',
};
