const CHAPTER_ROWS = [
  [47, 'अर्जुनविषादयोग', 'Arjuna’s Despair', 'अर्जुन का विषाद'],
  [72, 'साङ्ख्ययोग', 'The Way of Knowledge', 'ज्ञान का मार्ग'],
  [43, 'कर्मयोग', 'The Way of Action', 'कर्म का मार्ग'],
  [42, 'ज्ञानकर्मसंन्यासयोग', 'Action Given Up in Wisdom', 'ज्ञान द्वारा कर्मों का संन्यास'],
  [29, 'कर्मसंन्यासयोग', 'The Renunciation of Action', 'कर्मों का संन्यास'],
  [47, 'आत्मसंयमयोग', 'The Way of Self-Mastery', 'आत्मसंयम का मार्ग'],
  [30, 'ज्ञानविज्ञानयोग', 'Knowledge and Realisation', 'ज्ञान और उसका अनुभव'],
  [28, 'अक्षरब्रह्मयोग', 'The Imperishable Brahman', 'अविनाशी ब्रह्म'],
  [34, 'राजविद्याराजगुह्ययोग', 'The Royal Knowledge and Secret', 'सर्वोच्च विद्या और रहस्य'],
  [42, 'विभूतियोग', 'The Divine Glories', 'भगवान की विभूतियाँ'],
  [55, 'विश्वरूपदर्शनयोग', 'The Vision of the Cosmic Form', 'विश्वरूप का दर्शन'],
  [20, 'भक्तियोग', 'The Way of Devotion', 'भक्ति का मार्ग'],
  [35, 'क्षेत्रक्षेत्रज्ञविभागयोग', 'The Field and Its Knower', 'क्षेत्र और उसका ज्ञाता'],
  [27, 'गुणत्रयविभागयोग', 'The Three Gunas', 'प्रकृति के तीन गुण'],
  [20, 'पुरुषोत्तमयोग', 'The Supreme Person', 'परम पुरुष'],
  [24, 'दैवासुरसम्पद्विभागयोग', 'The Divine and the Demonic', 'दैवी और आसुरी स्वभाव'],
  [28, 'श्रद्धात्रयविभागयोग', 'The Three Kinds of Faith', 'तीन प्रकार की श्रद्धा'],
  [78, 'मोक्षसंन्यासयोग', 'Freedom and Renunciation', 'मोक्ष और संन्यास'],
];

export const CHAPTERS = CHAPTER_ROWS.map(([verseCount, nameSa, nameEn, nameHi], index) => ({
  number: index + 1,
  nameSa,
  nameEn,
  nameHi,
  verseCount,
}));

export function getChapter(chapterNumber) {
  return CHAPTERS[chapterNumber - 1];
}

export function getChapterName(chapterNumber, language) {
  const chapter = getChapter(chapterNumber);
  return language === 'hi' ? chapter.nameHi : chapter.nameEn;
}
