// English text of the More tab, Settings, Privacy and About.
export const more = {
  rows: {
    Tasbih: { title: 'Tasbih', subtitle: 'Count toward a goal' },
    Names: { title: 'The Beautiful Names', subtitle: '99 Names of Allah, with meanings' },
    Assistant: { title: 'Assistant', subtitle: 'Answers with their sources' },
    Memorize: { title: 'Memorize', subtitle: 'Recite and check your words' },
    Reminders: { title: 'Adhkar reminders', subtitle: 'Morning, evening and sleep' },
    Settings: { title: 'Settings', subtitle: 'Theme, text size and language' },
    Storage: { title: 'Storage', subtitle: 'Downloaded recitations' },
    Privacy: { title: 'Privacy', subtitle: 'What leaves your phone, and when' },
    About: { title: 'About', subtitle: 'Sources and credits' },
  },
  settings: {
    previewTranslation: 'Translation text',
    fontSize: 'Text size',
    fontPercent: '{{percent}}%',
    smaller: 'Smaller text',
    larger: 'Larger text',
    theme: 'Theme',
    themes: { system: 'System', day: 'Day', night: 'Night' },
    accent: 'Colour',
    accents: { teal: 'Teal', green: 'Green', blue: 'Blue', indigo: 'Indigo', plum: 'Plum', brown: 'Brown' },
    language: 'Language',
    prayer: 'Prayer settings',
    prayerDetail: 'Location, calculation method and Asr',
    consent: 'Send questions and recordings',
    consentDetail: 'Only the assistant and the memorization check need this.',
    reset: 'Erase all data',
    resetTitle: 'Erase all data?',
    resetWarning:
      'Your streak, bookmarks, history, downloads, alerts and settings will be erased from this phone. This cannot be undone.',
    resetConfirm: 'Erase',
  },
  privacy: {
    device: {
      title: 'Your data stays on your phone',
      body: 'Zulfa has no account, no advertising and no analytics. Your streak, bookmarks, history and settings are stored on this phone only, and are left out of cloud backups.',
    },
    location: {
      title: 'Location',
      body: 'Your location is read only when you ask for it. Prayer times, the Qibla and the name of your city are worked out on the phone. Zulfa sends your location nowhere.',
    },
    recitation: {
      title: 'Recitation',
      body: 'When you play or download a surah, its audio is fetched from the recitation host. That host sees your internet address and which verse files are asked for. A downloaded surah plays without asking it again.',
    },
    remote: {
      title: 'Questions and recordings',
      body: 'After you agree, a question to the assistant or a recording for the memorization check is sent to the Zulfa server, which sees your internet address. It replies, and stores and logs none of it. The recording is deleted from the phone after scoring. You can withdraw your consent in Settings.',
    },
    alerts: {
      title: 'Alerts',
      body: 'The adhan and reminders are scheduled by the phone itself. No push service is used.',
    },
  },
  about: {
    tagline: 'Zulfa means nearness.',
    version: 'Version {{version}}',
    review:
      'The English and transliteration of the adhkar and the Names are model-written and not yet reviewed by a scholar. So are, in both languages, the virtue lines, the Names’ meanings and explanations, and the assistant’s summaries.',
    credits: 'Sources and credits',
  },
};
