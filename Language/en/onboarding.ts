// English text of the onboarding screens.
export const onboarding = {
  tagline: 'Remembrance, Quran and prayer, every day',
  step: 'Step {{number}} of {{total}}',
  skip: 'Skip for now',
  position: {
    title: 'Prayer times where you are',
    message: 'Zulfa reads your location once to work out prayer times and the Qibla. It never leaves your phone.',
    chooseCity: 'Choose a city instead',
  },
  city: { title: 'Choose your city' },
  alerts: {
    title: 'Be called to prayer',
    message:
      'Allow notifications for an alert at each prayer and for your adhkar reminders. You can change them later.',
    allow: 'Allow notifications',
  },
};
