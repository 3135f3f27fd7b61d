// Each list is an arc: the feeling is recognised, then understood, then eased.
export const MOOD_LISTS = {
  anxious: {
    verseIds: ['6.34', '6.35', '2.14', '2.47', '2.48', '6.26', '6.19', '2.65', '9.22', '18.62'],
    title: { en: 'When you are anxious', hi: 'जब मन चिंतित हो' },
    introduction: {
      en: 'Ten verses that begin with a restless mind and end in peace.',
      hi: 'दस श्लोक, जो चंचल मन से शुरू होकर शांति तक ले जाते हैं।',
    },
  },
  grieving: {
    verseIds: ['2.8', '2.14', '2.12', '2.20', '2.23', '13.28', '10.20', '9.18', '5.29', '18.66'],
    title: { en: 'When you are grieving', hi: 'जब मन शोक में हो' },
    introduction: {
      en: 'Ten verses that stay with your sorrow and speak of what is never lost.',
      hi: 'दस श्लोक, जो आपके दुख में साथ रहकर उसकी बात करते हैं जो कभी खोता नहीं।',
    },
  },
  angry: {
    verseIds: ['3.36', '2.62', '5.23', '2.64', '6.32', '17.15', '12.15', '5.26', '5.29'],
    title: { en: 'When you are angry', hi: 'जब क्रोध आए' },
    introduction: {
      en: 'Nine verses on where anger comes from, and how it cools.',
      hi: 'नौ श्लोक, कि क्रोध कहाँ से उठता है और कैसे शांत होता है।',
    },
  },
  confused: {
    verseIds: ['2.7', '3.2', '4.16', '4.34', '2.48', '4.38', '10.10', '10.11', '18.63', '18.73'],
    title: { en: 'When you are confused', hi: 'जब मन दुविधा में हो' },
    introduction: {
      en: 'Ten verses that begin with Arjuna’s doubt and end with his clear mind.',
      hi: 'दस श्लोक, जो अर्जुन के संशय से शुरू होकर उसके निश्चय तक पहुँचते हैं।',
    },
  },
  alone: {
    verseIds: ['11.44', '10.20', '7.7', '6.29', '6.30', '9.18', '9.26', '9.22', '18.65'],
    title: { en: 'When you feel alone', hi: 'जब अकेलापन लगे' },
    introduction: {
      en: 'Nine verses that begin with longing for a friend and find one close by.',
      hi: 'नौ श्लोक, जो एक मित्र की चाह से शुरू होते हैं और उसे पास ही पाते हैं।',
    },
  },
  afraid: {
    verseIds: ['1.29', '11.49', '2.23', '2.40', '2.56', '4.10', '6.40', '9.22', '18.62', '18.66'],
    title: { en: 'When you are afraid', hi: 'जब डर लगे' },
    introduction: {
      en: 'Ten verses that begin with your fear and end in shelter.',
      hi: 'दस श्लोक, जो आपके डर से शुरू होकर शरण तक ले जाते हैं।',
    },
  },
};

export const MOODS = Object.keys(MOOD_LISTS);
