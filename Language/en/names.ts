// English text of the Names pages.
export const names = {
  title: 'The Beautiful Names',
  search: 'Name, meaning or number',
  noResults: 'No Name in this list matches. Try another spelling, or a word such as “merciful”.',
  hadith: '“Allah has ninety-nine names, one hundred less one. Whoever learns them by heart will enter Paradise.”',
  hadithSource: 'Bukhari 2736, Muslim 2677',
  listSource: 'The list below follows Tirmidhi 3507.',
  about: 'About this list',
  aboutList:
    'The number 99 is in Bukhari 2736 and Muslim 2677, which do not list the Names. This list and its order are from Tirmidhi 3507. Many scholars hold that a narrator compiled it, so other lists differ: some have Al-Ahad, for example.',
  authorship: 'The meanings and explanations were written by an AI model, and no scholar has reviewed them yet.',
  inQuran: 'In the Quran',
  inConstruct: 'Here the Name is joined to the words after it.',
  openVerse: 'Open {{verse}} in the reader',
  fromList: 'From the list of Names in Tirmidhi 3507.',
  notFoundTitle: 'No Name has this number',
  notFound: 'The Names are numbered from 1 to 99.',
  showAll: 'Show all Names',
};
