- verse: 1
  speaker: Krishna
  lines:
    - परं भूयः प्रवक्ष्यामि ज्ञानानां ज्ञानमुत्तमम्
    - यज्ज्ञात्वा मुनयः सर्वे परां सिद्धिमितो गताः
  en: >-
    I will tell you again of the supreme knowledge, the best of all kinds of knowledge. Knowing it, all the sages have gone from here to the highest perfection.
  hi: >-
    मैं फिर से वह परम ज्ञान कहूँगा जो सब ज्ञानों में उत्तम है, जिसे जानकर सब मुनि इस संसार से परम सिद्धि को पहुँचे हैं।
  words: |
    param | supreme | परम
    bhūyaḥ | again | फिर से
    pravakṣyāmi | I will tell | कहूँगा
    jñānānām | of all kinds of knowledge | ज्ञानों में
    jñānam | knowledge | ज्ञान को
    uttamam | the best | उत्तम
    yat | which | जिसे
    jñātvā | having known | जानकर
    munayaḥ | the sages | मुनि
    sarve | all | सब
    parām | highest | परम
    siddhim | to perfection | सिद्धि को
    itaḥ | from here | इस संसार से
    gatāḥ | have gone | पहुँचे हैं

- verse: 2
  speaker: Krishna
  lines:
    - इदं ज्ञानमुपाश्रित्य मम साधर्म्यमागताः
    - सर्गेऽपि नोपजायन्ते प्रलये न व्यथन्ति च
  en: >-
    Those who have relied on this knowledge and become like me in nature are not born even at the creation, nor are they troubled at the dissolution.
  hi: >-
    इस ज्ञान का आश्रय लेकर जो मेरे समान स्वरूप को प्राप्त हो गए हैं, वे सृष्टि के समय भी जन्म नहीं लेते और प्रलय के समय व्यथित नहीं होते।
  words: |
    idam | this | इस
    jñānam | knowledge | ज्ञान का
    upāśritya | having relied on | आश्रय लेकर
    mama | with me | मेरे
    sādharmyam | likeness of nature | समान स्वरूप को
    āgatāḥ | those who have attained | प्राप्त हुए लोग
    sarge | at the creation | सृष्टि के समय
    api | even | भी
    na | not | नहीं
    upajāyante | are born | जन्म लेते
    pralaye | at the dissolution | प्रलय के समय
    na | not | नहीं
    vyathanti | are troubled | व्यथित होते
    ca | and | और

- verse: 3
  speaker: Krishna
  lines:
    - मम योनिर्महद्ब्रह्म तस्मिन्गर्भं दधाम्यहम्
    - सम्भवः सर्वभूतानां ततो भवति भारत
  en: >-
    The great Brahman is my womb, and in it I place the seed. From that comes the birth of all beings, Bharata.
  hi: >-
    हे भारत, महत् ब्रह्म मेरी योनि है; उसमें मैं गर्भ स्थापित करता हूँ। उसी से सब प्राणियों की उत्पत्ति होती है।
  words: |
    mama | my | मेरी
    yoniḥ | womb | योनि
    mahat | the great | महत्
    brahma | Brahman (here, nature) | ब्रह्म (यहाँ प्रकृति)
    tasmin | in it | उसमें
    garbham | the seed | गर्भ को
    dadhāmi | place | स्थापित करता हूँ
    aham | I | मैं
    sambhavaḥ | the birth | उत्पत्ति
    sarva-bhūtānām | of all beings | सब प्राणियों की
    tataḥ | from that | उससे
    bhavati | comes | होती है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 4
  speaker: Krishna
  lines:
    - सर्वयोनिषु कौन्तेय मूर्तयः सम्भवन्ति याः
    - तासां ब्रह्म महद्योनिरहं बीजप्रदः पिता
  en: >-
    Whatever forms are born in any womb, son of Kunti, the great Brahman is their womb, and I am the father who gives the seed.
  hi: >-
    हे कुंतीपुत्र, सब योनियों में जितने शरीर उत्पन्न होते हैं, महत् ब्रह्म उनकी योनि है और मैं बीज देने वाला पिता हूँ।
  words: |
    sarva-yoniṣu | in all wombs | सब योनियों में
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    mūrtayaḥ | forms | शरीर
    sambhavanti | are born | उत्पन्न होते हैं
    yāḥ | whatever | जो
    tāsām | of them | उनकी
    brahma | Brahman (here, nature) | ब्रह्म (यहाँ प्रकृति)
    mahat | the great | महत्
    yoniḥ | the womb | योनि
    aham | I | मैं
    bīja-pradaḥ | who gives the seed | बीज देने वाला
    pitā | the father | पिता

- verse: 5
  speaker: Krishna
  lines:
    - सत्त्वं रजस्तम इति गुणाः प्रकृतिसम्भवाः
    - निबध्नन्ति महाबाहो देहे देहिनमव्ययम्
  en: >-
    Sattva, rajas and tamas are the gunas born of nature. They bind the imperishable embodied one in the body, mighty-armed one.
  hi: >-
    हे महाबाहु, सत्त्वगुण, रजोगुण और तमोगुण, प्रकृति से उत्पन्न ये गुण अविनाशी देही को शरीर में बाँधते हैं।
  words: |
    sattvam | sattva | सत्त्वगुण
    rajaḥ | rajas | रजोगुण
    tamaḥ | tamas | तमोगुण
    iti | so named | इन नामों वाले
    guṇāḥ | the gunas | गुण
    prakṛti-sambhavāḥ | born of nature | प्रकृति से उत्पन्न
    nibadhnanti | bind | बाँधते हैं
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    dehe | in the body | शरीर में
    dehinam | the embodied one | देही को
    avyayam | imperishable | अविनाशी

- verse: 6
  speaker: Krishna
  lines:
    - तत्र सत्त्वं निर्मलत्वात्प्रकाशकमनामयम्
    - सुखसङ्गेन बध्नाति ज्ञानसङ्गेन चानघ
  en: >-
    Of these, sattva, being pure, gives light and is free of ill. It binds through attachment to happiness and attachment to knowledge, sinless one.
  hi: >-
    हे निष्पाप, उनमें सत्त्वगुण निर्मल होने के कारण प्रकाश देने वाला और पीड़ारहित है। वह सुख की आसक्ति और ज्ञान की आसक्ति से बाँधता है।
  words: |
    tatra | of these | उनमें
    sattvam | sattva | सत्त्वगुण
    nirmalatvāt | because of its purity | निर्मल होने के कारण
    prakāśakam | giving light | प्रकाश देने वाला
    anāmayam | free of ill | पीड़ारहित
    sukha-saṅgena | through attachment to happiness | सुख की आसक्ति से
    badhnāti | binds | बाँधता है
    jñāna-saṅgena | through attachment to knowledge | ज्ञान की आसक्ति से
    ca | and | और
    anagha | O sinless one (Arjuna) | हे निष्पाप (अर्जुन)

- verse: 7
  speaker: Krishna
  lines:
    - रजो रागात्मकं विद्धि तृष्णासङ्गसमुद्भवम्
    - तन्निबध्नाति कौन्तेय कर्मसङ्गेन देहिनम्
  en: >-
    Know that rajas has the nature of passion and springs from craving and attachment. It binds the embodied one through attachment to action, son of Kunti.
  hi: >-
    हे कुंतीपुत्र, रजोगुण को रागस्वरूप और तृष्णा तथा आसक्ति से उत्पन्न जानो। वह देही को कर्म की आसक्ति से बाँधता है।
  words: |
    rajaḥ | rajas | रजोगुण को
    rāga-ātmakam | having the nature of passion | रागस्वरूप
    viddhi | know | जानो
    tṛṣṇā-saṅga-samudbhavam | springing from craving and attachment | तृष्णा और आसक्ति से उत्पन्न
    tat | it | वह
    nibadhnāti | binds | बाँधता है
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    karma-saṅgena | through attachment to action | कर्म की आसक्ति से
    dehinam | the embodied one | देही को

- verse: 8
  speaker: Krishna
  lines:
    - तमस्त्वज्ञानजं विद्धि मोहनं सर्वदेहिनाम्
    - प्रमादालस्यनिद्राभिस्तन्निबध्नाति भारत
  en: >-
    But know that tamas is born of ignorance and deludes all embodied beings. It binds through carelessness, laziness and sleep, Bharata.
  hi: >-
    परंतु हे भारत, तमोगुण को अज्ञान से उत्पन्न और सब देहधारियों को मोह में डालने वाला जानो। वह प्रमाद, आलस्य और निद्रा से बाँधता है।
  words: |
    tamaḥ | tamas | तमोगुण को
    tu | but | परंतु
    ajñāna-jam | born of ignorance | अज्ञान से उत्पन्न
    viddhi | know | जानो
    mohanam | the deluder | मोह में डालने वाला
    sarva-dehinām | of all embodied beings | सब देहधारियों को
    pramāda-ālasya-nidrābhiḥ | through carelessness, laziness and sleep | प्रमाद, आलस्य और निद्रा से
    tat | it | वह
    nibadhnāti | binds | बाँधता है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 9
  speaker: Krishna
  lines:
    - सत्त्वं सुखे सञ्जयति रजः कर्मणि भारत
    - ज्ञानमावृत्य तु तमः प्रमादे सञ्जयत्युत
  en: >-
    Sattva attaches one to happiness and rajas to action, Bharata, but tamas veils knowledge and attaches one to carelessness.
  hi: >-
    हे भारत, सत्त्वगुण सुख में आसक्त करता है और रजोगुण कर्म में, परंतु तमोगुण ज्ञान को ढककर प्रमाद में आसक्त करता है।
  words: |
    sattvam | sattva | सत्त्वगुण
    sukhe | to happiness | सुख में
    sañjayati | attaches | आसक्त करता है
    rajaḥ | rajas | रजोगुण
    karmaṇi | to action | कर्म में
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    jñānam | knowledge | ज्ञान को
    āvṛtya | having veiled | ढककर
    tu | but | परंतु
    tamaḥ | tamas | तमोगुण
    pramāde | to carelessness | प्रमाद में
    sañjayati | attaches | आसक्त करता है
    uta | indeed | ही

- verse: 10
  speaker: Krishna
  lines:
    - रजस्तमश्चाभिभूय सत्त्वं भवति भारत
    - रजः सत्त्वं तमश्चैव तमः सत्त्वं रजस्तथा
  en: >-
    Sattva prevails by overpowering rajas and tamas, Bharata; rajas by overpowering sattva and tamas; and likewise tamas by overpowering sattva and rajas.
  hi: >-
    हे भारत, रजोगुण और तमोगुण को दबाकर सत्त्वगुण बढ़ता है, सत्त्वगुण और तमोगुण को दबाकर रजोगुण, और वैसे ही सत्त्वगुण और रजोगुण को दबाकर तमोगुण।
  words: |
    rajaḥ | rajas | रजोगुण को
    tamaḥ | tamas | तमोगुण को
    ca | and | और
    abhibhūya | having overpowered | दबाकर
    sattvam | sattva | सत्त्वगुण
    bhavati | prevails | बढ़ता है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    rajaḥ | rajas | रजोगुण
    sattvam | over sattva | सत्त्वगुण को
    tamaḥ | over tamas | तमोगुण को
    ca | and | और
    eva | also | भी
    tamaḥ | tamas | तमोगुण
    sattvam | over sattva | सत्त्वगुण को
    rajaḥ | over rajas | रजोगुण को
    tathā | likewise | वैसे ही

- verse: 11
  speaker: Krishna
  lines:
    - सर्वद्वारेषु देहेऽस्मिन्प्रकाश उपजायते
    - ज्ञानं यदा तदा विद्याद्विवृद्धं सत्त्वमित्युत
  en: >-
    When the light that is knowledge arises at all the gates of this body, then one should know that sattva has grown strong.
  hi: >-
    जब इस शरीर के सब द्वारों में ज्ञानरूपी प्रकाश उत्पन्न होता है, तब जानना चाहिए कि सत्त्वगुण बढ़ा हुआ है।
  words: |
    sarva-dvāreṣu | at all the gates | सब द्वारों में
    dehe | in the body | शरीर में
    asmin | in this | इस
    prakāśaḥ | light | प्रकाश
    upajāyate | arises | उत्पन्न होता है
    jñānam | knowledge | ज्ञान
    yadā | when | जब
    tadā | then | तब
    vidyāt | one should know | जानना चाहिए
    vivṛddham | has grown strong | बढ़ा हुआ है
    sattvam | sattva | सत्त्वगुण
    iti | that | ऐसा
    uta | indeed | ही

- verse: 12
  speaker: Krishna
  lines:
    - लोभः प्रवृत्तिरारम्भः कर्मणामशमः स्पृहा
    - रजस्येतानि जायन्ते विवृद्धे भरतर्षभ
  en: >-
    Greed, activity, the undertaking of actions, restlessness and longing: these arise when rajas has grown strong, best of the Bharatas.
  hi: >-
    हे भरतश्रेष्ठ, रजोगुण के बढ़ने पर लोभ, प्रवृत्ति, कर्मों का आरंभ, अशांति और लालसा, ये सब उत्पन्न होते हैं।
  words: |
    lobhaḥ | greed | लोभ
    pravṛttiḥ | activity | प्रवृत्ति
    ārambhaḥ | the undertaking | आरंभ
    karmaṇām | of actions | कर्मों का
    aśamaḥ | restlessness | अशांति
    spṛhā | longing | लालसा
    rajasi | when rajas | रजोगुण के
    etāni | these | ये
    jāyante | arise | उत्पन्न होते हैं
    vivṛddhe | has grown strong | बढ़ने पर
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)

- verse: 13
  speaker: Krishna
  lines:
    - अप्रकाशोऽप्रवृत्तिश्च प्रमादो मोह एव च
    - तमस्येतानि जायन्ते विवृद्धे कुरुनन्दन
  en: >-
    Darkness, inactivity, carelessness and delusion: these arise when tamas has grown strong, joy of the Kurus.
  hi: >-
    हे कुरुनंदन, तमोगुण के बढ़ने पर प्रकाश का अभाव, निष्क्रियता, प्रमाद और मोह, ये सब उत्पन्न होते हैं।
  words: |
    aprakāśaḥ | darkness | प्रकाश का अभाव
    apravṛttiḥ | inactivity | निष्क्रियता
    ca | and | और
    pramādaḥ | carelessness | प्रमाद
    mohaḥ | delusion | मोह
    eva | also | भी
    ca | and | और
    tamasi | when tamas | तमोगुण के
    etāni | these | ये
    jāyante | arise | उत्पन्न होते हैं
    vivṛddhe | has grown strong | बढ़ने पर
    kuru-nandana | O joy of Kurus (Arjuna) | हे कुरुनंदन (अर्जुन)

- verse: 14
  speaker: Krishna
  lines:
    - यदा सत्त्वे प्रवृद्धे तु प्रलयं याति देहभृत्
    - तदोत्तमविदां लोकानमलान्प्रतिपद्यते
  en: >-
    When the embodied one meets death while sattva is strong, he then reaches the spotless worlds of those who know the highest.
  hi: >-
    जब देहधारी सत्त्वगुण के बढ़े होने पर मृत्यु को प्राप्त होता है, तब वह उत्तम तत्त्व को जानने वालों के निर्मल लोकों में पहुँचता है।
  words: |
    yadā | when | जब
    sattve | while sattva | सत्त्वगुण के
    pravṛddhe | is strong | बढ़े होने पर
    tu | now | तो
    pralayam | to death | मृत्यु को
    yāti | goes | प्राप्त होता है
    deha-bhṛt | the embodied one | देहधारी
    tadā | then | तब
    uttama-vidām | of knowers of the highest | उत्तम को जानने वालों के
    lokān | the worlds | लोकों को
    amalān | spotless | निर्मल
    pratipadyate | he reaches | प्राप्त होता है

- verse: 15
  speaker: Krishna
  lines:
    - रजसि प्रलयं गत्वा कर्मसङ्गिषु जायते
    - तथा प्रलीनस्तमसि मूढयोनिषु जायते
  en: >-
    Meeting death in rajas, he is born among those attached to action. Likewise, dying in tamas, he is born in the wombs of the deluded.
  hi: >-
    रजोगुण में मृत्यु होने पर वह कर्म में आसक्त लोगों में जन्म लेता है, और तमोगुण में मरने पर मूढ़ योनियों में जन्म लेता है।
  words: |
    rajasi | in rajas | रजोगुण में
    pralayam | to death | मृत्यु को
    gatvā | having gone | पाकर
    karma-saṅgiṣu | among those attached to action | कर्म में आसक्त लोगों में
    jāyate | he is born | जन्म लेता है
    tathā | likewise | तथा
    pralīnaḥ | having died | मरा हुआ
    tamasi | in tamas | तमोगुण में
    mūḍha-yoniṣu | in wombs of the deluded | मूढ़ योनियों में
    jāyate | he is born | जन्म लेता है

- verse: 16
  speaker: Krishna
  lines:
    - कर्मणः सुकृतस्याहुः सात्त्विकं निर्मलं फलम्
    - रजसस्तु फलं दुःखमज्ञानं तमसः फलम्
  en: >-
    The fruit of good action, they say, is sattvic and pure. But the fruit of rajas is pain, and the fruit of tamas is ignorance.
  hi: >-
    अच्छे कर्म का फल सात्त्विक और निर्मल कहा गया है, परंतु रजोगुण का फल दुःख है और तमोगुण का फल अज्ञान।
  words: |
    karmaṇaḥ | of action | कर्म का
    su-kṛtasya | well done | अच्छे
    āhuḥ | they say | कहते हैं
    sāttvikam | sattvic | सात्त्विक
    nirmalam | pure | निर्मल
    phalam | the fruit | फल
    rajasaḥ | of rajas | रजोगुण का
    tu | but | परंतु
    phalam | the fruit | फल
    duḥkham | pain | दुःख
    ajñānam | ignorance | अज्ञान
    tamasaḥ | of tamas | तमोगुण का
    phalam | the fruit | फल

- verse: 17
  speaker: Krishna
  lines:
    - सत्त्वात्सञ्जायते ज्ञानं रजसो लोभ एव च
    - प्रमादमोहौ तमसो भवतोऽज्ञानमेव च
  en: >-
    From sattva knowledge is born, and from rajas, greed. From tamas come carelessness and delusion, and ignorance too.
  hi: >-
    सत्त्वगुण से ज्ञान उत्पन्न होता है और रजोगुण से लोभ ही। तमोगुण से प्रमाद और मोह उत्पन्न होते हैं, और अज्ञान भी।
  words: |
    sattvāt | from sattva | सत्त्वगुण से
    sañjāyate | is born | उत्पन्न होता है
    jñānam | knowledge | ज्ञान
    rajasaḥ | from rajas | रजोगुण से
    lobhaḥ | greed | लोभ
    eva | indeed | ही
    ca | and | और
    pramāda-mohau | carelessness and delusion | प्रमाद और मोह
    tamasaḥ | from tamas | तमोगुण से
    bhavataḥ | come | उत्पन्न होते हैं
    ajñānam | ignorance | अज्ञान
    eva | too | भी
    ca | and | और

- verse: 18
  speaker: Krishna
  lines:
    - ऊर्ध्वं गच्छन्ति सत्त्वस्था मध्ये तिष्ठन्ति राजसाः
    - जघन्यगुणवृत्तिस्था अधो गच्छन्ति तामसाः
  en: >-
    Those established in sattva go upwards. The rajasic stay in the middle. The tamasic, settled in the ways of the lowest guna, go downwards.
  hi: >-
    सत्त्वगुण में स्थित लोग ऊपर जाते हैं, राजस लोग बीच में रहते हैं, और सबसे निचले गुण की वृत्तियों में स्थित तामस लोग नीचे जाते हैं।
  words: |
    ūrdhvam | upwards | ऊपर
    gacchanti | go | जाते हैं
    sattva-sthāḥ | those established in sattva | सत्त्वगुण में स्थित लोग
    madhye | in the middle | बीच में
    tiṣṭhanti | stay | रहते हैं
    rājasāḥ | the rajasic | राजस लोग
    jaghanya-guṇa-vṛtti-sthāḥ | settled in the lowest guna’s ways | निचले गुण की वृत्तियों में स्थित
    adhaḥ | downwards | नीचे
    gacchanti | go | जाते हैं
    tāmasāḥ | the tamasic | तामस लोग

- verse: 19
  speaker: Krishna
  lines:
    - नान्यं गुणेभ्यः कर्तारं यदा द्रष्टानुपश्यति
    - गुणेभ्यश्च परं वेत्ति मद्भावं सोऽधिगच्छति
  en: >-
    When the one who sees perceives no doer other than the gunas, and knows what is beyond the gunas, he attains my state of being.
  hi: >-
    जब द्रष्टा गुणों के सिवा किसी और को कर्ता नहीं देखता और जो गुणों से परे है उसे जान लेता है, तब वह मेरे स्वरूप को प्राप्त होता है।
  words: |
    na | no | नहीं
    anyam | other | किसी और को
    guṇebhyaḥ | than the gunas | गुणों के सिवा
    kartāram | doer | कर्ता
    yadā | when | जब
    draṣṭā | the one who sees | द्रष्टा
    anupaśyati | perceives | देखता
    guṇebhyaḥ | than the gunas | गुणों से
    ca | and | और
    param | what is higher | जो परे है उसे
    vetti | knows | जानता है
    mat-bhāvam | my state of being | मेरे स्वरूप को
    saḥ | he | वह
    adhigacchati | attains | प्राप्त होता है

- verse: 20
  speaker: Krishna
  lines:
    - गुणानेतानतीत्य त्रीन्देही देहसमुद्भवान्
    - जन्ममृत्युजरादुःखैर्विमुक्तोऽमृतमश्नुते
  en: >-
    Going beyond these three gunas, from which the body arises, the embodied one is freed from birth, death, old age and sorrow, and attains immortality.
  hi: >-
    शरीर को उत्पन्न करने वाले इन तीनों गुणों को पार करके देही जन्म, मृत्यु, बुढ़ापे और दुःखों से मुक्त होकर अमरता पाता है।
  words: |
    guṇān | gunas | गुणों को
    etān | these | इन
    atītya | having gone beyond | पार करके
    trīn | three | तीनों
    dehī | the embodied one | देही
    deha-samudbhavān | from which the body arises | शरीर को उत्पन्न करने वाले
    janma-mṛtyu-jarā-duḥkhaiḥ | from birth, death, old age and sorrow | जन्म, मृत्यु, बुढ़ापे और दुःखों से
    vimuktaḥ | freed | मुक्त होकर
    amṛtam | immortality | अमरता को
    aśnute | attains | पाता है

- verse: 21
  speaker: Arjuna
  lines:
    - कैर्लिङ्गैस्त्रीन्गुणानेतानतीतो भवति प्रभो
    - किमाचारः कथं चैतांस्त्रीन्गुणानतिवर्तते
  en: >-
    Master, what marks show that someone has gone beyond these three gunas? How does he behave, and how does he pass beyond these three gunas?
  hi: >-
    हे प्रभु, जो इन तीनों गुणों को पार कर चुका है, वह किन लक्षणों से युक्त होता है? उसका आचरण कैसा होता है, और वह इन तीनों गुणों को कैसे पार करता है?
  words: |
    kaiḥ | with what | किन
    liṅgaiḥ | with marks | लक्षणों से
    trīn | three | तीनों
    guṇān | gunas | गुणों को
    etān | these | इन
    atītaḥ | one who has gone beyond | पार कर चुका मनुष्य
    bhavati | is | होता है
    prabho | O master | हे प्रभु
    kim-ācāraḥ | of what conduct | कैसे आचरण वाला
    katham | how | कैसे
    ca | and | और
    etān | these | इन
    trīn | three | तीनों
    guṇān | gunas | गुणों को
    ativartate | does he pass beyond | पार करता है

- verse: 22
  speaker: Krishna
  lines:
    - प्रकाशं च प्रवृत्तिं च मोहमेव च पाण्डव
    - न द्वेष्टि सम्प्रवृत्तानि न निवृत्तानि काङ्क्षति
  en: >-
    He does not hate light, activity or even delusion when they are present, son of Pandu, nor long for them when they have ceased.
  hi: >-
    हे पांडुपुत्र, जब प्रकाश, प्रवृत्ति या मोह भी आते हैं, तब वह उनसे द्वेष नहीं करता, और जब वे चले जाते हैं, तब उनकी इच्छा नहीं करता।
  words: |
    prakāśam | light | प्रकाश को
    ca | and | और
    pravṛttim | activity | प्रवृत्ति को
    ca | and | और
    moham | delusion | मोह को
    eva | even | भी
    ca | and | और
    pāṇḍava | O son of Pandu (Arjuna) | हे पांडुपुत्र (अर्जुन)
    na | not | नहीं
    dveṣṭi | he hates | द्वेष करता
    sampravṛttāni | when they are present | उनके आने पर
    na | nor | नहीं
    nivṛttāni | when they have ceased | उनके चले जाने पर
    kāṅkṣati | longs for | इच्छा करता

- verse: 23
  speaker: Krishna
  lines:
    - उदासीनवदासीनो गुणैर्यो न विचाल्यते
    - गुणा वर्तन्त इत्येव योऽवतिष्ठति नेङ्गते
  en: >-
    He sits like one who takes no side and is not shaken by the gunas. Knowing that it is only the gunas at work, he stands firm and does not waver.
  hi: >-
    वह तटस्थ की भाँति स्थित रहता है और गुणों से विचलित नहीं होता। गुण ही अपना काम कर रहे हैं, ऐसा समझकर वह स्थिर रहता है और डिगता नहीं।
  words: |
    udāsīna-vat | like one taking no side | तटस्थ की भाँति
    āsīnaḥ | sitting | स्थित
    guṇaiḥ | by the gunas | गुणों से
    yaḥ | who | जो
    na | not | नहीं
    vicālyate | is shaken | विचलित होता
    guṇāḥ | the gunas | गुण
    vartante | are at work | काम कर रहे हैं
    iti | thinking thus | ऐसा समझकर
    eva | only | ही
    yaḥ | who | जो
    avatiṣṭhati | stands firm | स्थिर रहता है
    na | not | नहीं
    iṅgate | wavers | डिगता

- verse: 24
  speaker: Krishna
  lines:
    - समदुःखसुखः स्वस्थः समलोष्टाश्मकाञ्चनः
    - तुल्यप्रियाप्रियो धीरस्तुल्यनिन्दात्मसंस्तुतिः
  en: >-
    He is the same in pain and pleasure, and rests in the Self. A clod, a stone and gold are alike to him. He is steady, the same towards the pleasant and the unpleasant, the same whether he is blamed or praised.
  hi: >-
    वह दुःख और सुख में सम है, अपने स्वरूप में स्थित है, और मिट्टी के ढेले, पत्थर तथा सोने को समान समझता है। वह धीर है, प्रिय और अप्रिय में तथा अपनी निंदा और प्रशंसा में एक-सा रहता है।
  words: |
    sama-duḥkha-sukhaḥ | the same in pain and pleasure | दुःख और सुख में सम
    sva-sthaḥ | resting in the Self | अपने स्वरूप में स्थित
    sama-loṣṭa-aśma-kāñcanaḥ | regarding clod, stone and gold alike | ढेले, पत्थर और सोने में समभाव वाला
    tulya-priya-apriyaḥ | the same towards pleasant and unpleasant | प्रिय और अप्रिय में एक-सा
    dhīraḥ | steady | धीर
    tulya-nindā-ātma-saṃstutiḥ | the same when blamed or praised | अपनी निंदा और प्रशंसा में एक-सा

- verse: 25
  speaker: Krishna
  lines:
    - मानापमानयोस्तुल्यस्तुल्यो मित्रारिपक्षयोः
    - सर्वारम्भपरित्यागी गुणातीतः स उच्यते
  en: >-
    The same in honour and dishonour, the same towards the friendly side and the hostile, relinquishing all undertakings: he is said to have gone beyond the gunas.
  hi: >-
    जो मान और अपमान में समान है, मित्र और शत्रु दोनों पक्षों के प्रति समान है और सब कार्यों का आरंभ त्याग चुका है, वह गुणातीत कहलाता है।
  words: |
    māna-apamānayoḥ | in honour and dishonour | मान और अपमान में
    tulyaḥ | the same | समान
    tulyaḥ | the same | समान
    mitra-ari-pakṣayoḥ | towards friend’s and foe’s sides | मित्र और शत्रु पक्षों के प्रति
    sarva-ārambha-parityāgī | relinquishing all undertakings | सब कार्यों के आरंभ का त्यागी
    guṇa-atītaḥ | gone beyond the gunas | गुणातीत
    saḥ | he | वह
    ucyate | is said to be | कहलाता है

- verse: 26
  speaker: Krishna
  lines:
    - मां च योऽव्यभिचारेण भक्तियोगेन सेवते
    - स गुणान्समतीत्यैतान्ब्रह्मभूयाय कल्पते
  en: >-
    And whoever serves me with the unswerving yoga of devotion goes wholly beyond these gunas and is fit to become Brahman.
  hi: >-
    और जो अटल भक्तियोग से मेरी सेवा करता है, वह इन गुणों को पूरी तरह पार करके ब्रह्मरूप होने के योग्य हो जाता है।
  words: |
    mām | me | मेरी
    ca | and | और
    yaḥ | whoever | जो
    avyabhicāreṇa | unswerving | अटल
    bhakti-yogena | with the yoga of devotion | भक्तियोग से
    sevate | serves | सेवा करता है
    saḥ | that one | वह
    guṇān | gunas | गुणों को
    samatītya | having gone wholly beyond | पूरी तरह पार करके
    etān | these | इन
    brahma-bhūyāya | for becoming Brahman | ब्रह्मरूप होने के लिए
    kalpate | is fit | योग्य हो जाता है

- verse: 27
  speaker: Krishna
  lines:
    - ब्रह्मणो हि प्रतिष्ठाहममृतस्याव्ययस्य च
    - शाश्वतस्य च धर्मस्य सुखस्यैकान्तिकस्य च
  en: >-
    For I am the foundation of Brahman, the immortal and imperishable, and of everlasting dharma, and of absolute happiness.
  hi: >-
    क्योंकि अमर और अविनाशी ब्रह्म का, शाश्वत धर्म का और अखंड सुख का आधार मैं हूँ।
  words: |
    brahmaṇaḥ | of Brahman | ब्रह्म का
    hi | for | क्योंकि
    pratiṣṭhā | the foundation | आधार
    aham | I am | मैं हूँ
    amṛtasya | of the immortal | अमर
    avyayasya | of the imperishable | अविनाशी
    ca | and | और
    śāśvatasya | everlasting | शाश्वत
    ca | and | और
    dharmasya | of dharma | धर्म का
    sukhasya | of happiness | सुख का
    aikāntikasya | absolute | अखंड
    ca | and | और
