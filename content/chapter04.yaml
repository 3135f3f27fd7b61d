- verse: 1
  speaker: Krishna
  lines:
    - इमं विवस्वते योगं प्रोक्तवानहमव्ययम्
    - विवस्वान्मनवे प्राह मनुरिक्ष्वाकवेऽब्रवीत्
  en: >-
    I taught this imperishable yoga to Vivasvan. Vivasvan told it to Manu, and Manu related it to Ikshvaku.
  hi: >-
    यह अविनाशी योग मैंने विवस्वान को सिखाया था। विवस्वान ने इसे मनु से कहा और मनु ने इक्ष्वाकु को बताया।
  words: |
    imam | this | यह
    vivasvate | to Vivasvan (the sun god) | विवस्वान (सूर्य) को
    yogam | yoga | योग
    proktavān | taught | सिखाया
    aham | I | मैंने
    avyayam | imperishable | अविनाशी
    vivasvān | Vivasvan | विवस्वान ने
    manave | to Manu | मनु से
    prāha | told | कहा
    manuḥ | Manu | मनु ने
    ikṣvākave | to Ikshvaku | इक्ष्वाकु को
    abravīt | spoke | बताया

- verse: 2
  speaker: Krishna
  lines:
    - एवं परम्पराप्राप्तमिमं राजर्षयो विदुः
    - स कालेनेह महता योगो नष्टः परन्तप
  en: >-
    Handed down in this way from one to the next, it was known to the royal seers. But over a long time, scorcher of foes, that yoga was lost in this world.
  hi: >-
    इस प्रकार परंपरा से मिले इस योग को राजर्षियों ने जाना। हे परंतप, बहुत समय बीतने से वह योग इस लोक में लुप्त हो गया।
  words: |
    evam | in this way | इस प्रकार
    paramparā-prāptam | received in succession | परंपरा से मिले
    imam | this | इसको
    rāja-ṛṣayaḥ | the royal seers | राजर्षियों ने
    viduḥ | knew | जाना
    saḥ | that | वह
    kālena | through time | समय बीतने से
    iha | in this world | इस लोक में
    mahatā | long | बहुत
    yogaḥ | yoga | योग
    naṣṭaḥ | was lost | लुप्त हो गया
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)

- verse: 3
  speaker: Krishna
  lines:
    - स एवायं मया तेऽद्य योगः प्रोक्तः पुरातनः
    - भक्तोऽसि मे सखा चेति रहस्यं ह्येतदुत्तमम्
  en: >-
    Today I have taught you that same ancient yoga, because you are my devotee and my friend. This is truly the highest secret.
  hi: >-
    वही यह पुरातन योग आज मैंने तुमसे कहा है, क्योंकि तुम मेरे भक्त और सखा हो। यह सचमुच उत्तम रहस्य है।
  words: |
    saḥ | that | वह
    eva | same | ही
    ayam | this | यह
    mayā | by me | मेरे द्वारा
    te | to you | तुमसे
    adya | today | आज
    yogaḥ | yoga | योग
    proktaḥ | has been taught | कहा गया है
    purātanaḥ | ancient | पुरातन
    bhaktaḥ | devotee | भक्त
    asi | you are | तुम हो
    me | my | मेरे
    sakhā | friend | सखा
    ca | and | और
    iti | for this reason | इस कारण
    rahasyam | secret | रहस्य
    hi | truly | सचमुच
    etat | this | यह
    uttamam | the highest | उत्तम

- verse: 4
  speaker: Arjuna
  lines:
    - अपरं भवतो जन्म परं जन्म विवस्वतः
    - कथमेतद्विजानीयां त्वमादौ प्रोक्तवानिति
  en: >-
    Your birth came later, and Vivasvan’s birth came earlier. How am I to understand that you taught this in the beginning?
  hi: >-
    आपका जन्म बाद का है और विवस्वान का जन्म पहले का। मैं यह कैसे समझूँ कि आदि काल में आपने इसे कहा था?
  words: |
    aparam | later | बाद का
    bhavataḥ | your | आपका
    janma | birth | जन्म
    param | earlier | पहले का
    janma | the birth | जन्म
    vivasvataḥ | of Vivasvan | विवस्वान का
    katham | how | कैसे
    etat | this | यह
    vijānīyām | am I to understand | मैं समझूँ
    tvam | you | आपने
    ādau | in the beginning | आदि काल में
    proktavān | taught | कहा था
    iti | that | कि

- verse: 5
  speaker: Krishna
  lines:
    - बहूनि मे व्यतीतानि जन्मानि तव चार्जुन
    - तान्यहं वेद सर्वाणि न त्वं वेत्थ परन्तप
  en: >-
    Many births of mine have passed, Arjuna, and many of yours. I know them all, but you do not know them, scorcher of foes.
  hi: >-
    हे अर्जुन, मेरे और तुम्हारे बहुत से जन्म बीत चुके हैं। हे परंतप, मैं उन सबको जानता हूँ, तुम नहीं जानते।
  words: |
    bahūni | many | बहुत से
    me | of mine | मेरे
    vyatītāni | have passed | बीत चुके हैं
    janmāni | births | जन्म
    tava | of yours | तुम्हारे
    ca | and | और
    arjuna | O Arjuna | हे अर्जुन
    tāni | them | उन
    aham | I | मैं
    veda | know | जानता हूँ
    sarvāṇi | all | सबको
    na | not | नहीं
    tvam | you | तुम
    vettha | know | जानते
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)

- verse: 6
  speaker: Krishna
  lines:
    - अजोऽपि सन्नव्ययात्मा भूतानामीश्वरोऽपि सन्
    - प्रकृतिं स्वामधिष्ठाय सम्भवाम्यात्ममायया
  en: >-
    Though I am unborn and my Self is changeless, though I am the lord of beings, I take command of my own nature and come into being by my own maya.
  hi: >-
    अजन्मा और अविनाशी स्वरूप वाला होते हुए भी, प्राणियों का ईश्वर होते हुए भी, मैं अपनी प्रकृति को अधीन रखकर अपनी माया से प्रकट होता हूँ।
  words: |
    ajaḥ | unborn | अजन्मा
    api | though | भी
    san | being | होते हुए
    avyaya-ātmā | of changeless Self | अविनाशी स्वरूप वाला
    bhūtānām | of beings | प्राणियों का
    īśvaraḥ | the lord | ईश्वर
    api | though | भी
    san | being | होते हुए
    prakṛtim | nature | प्रकृति को
    svām | my own | अपनी
    adhiṣṭhāya | taking command of | अधीन रखकर
    sambhavāmi | I come into being | मैं प्रकट होता हूँ
    ātma-māyayā | by my own maya | अपनी माया से

- verse: 7
  speaker: Krishna
  lines:
    - यदा यदा हि धर्मस्य ग्लानिर्भवति भारत
    - अभ्युत्थानमधर्मस्य तदात्मानं सृजाम्यहम्
  en: >-
    For whenever dharma declines, Bharata, and adharma rises up, then I bring myself forth.
  hi: >-
    हे भारत, जब-जब धर्म क्षीण होता है और अधर्म बढ़ता है, तब-तब मैं स्वयं को प्रकट करता हूँ।
  words: |
    yadā | when | जब
    yadā | whenever | जब भी
    hi | for | क्योंकि
    dharmasya | of dharma | धर्म की
    glāniḥ | decline | हानि
    bhavati | occurs | होती है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    abhyutthānam | a rising up | वृद्धि
    adharmasya | of adharma | अधर्म की
    tadā | then | तब
    ātmānam | myself | स्वयं को
    sṛjāmi | bring forth | प्रकट करता हूँ
    aham | I | मैं

- verse: 8
  speaker: Krishna
  lines:
    - परित्राणाय साधूनां विनाशाय च दुष्कृताम्
    - धर्मसंस्थापनार्थाय सम्भवामि युगे युगे
  en: >-
    To protect the good, to destroy those who do evil, and to set dharma on a firm footing, I come into being age after age.
  hi: >-
    सज्जनों की रक्षा के लिए, दुष्कर्म करने वालों के विनाश के लिए और धर्म की स्थापना के लिए मैं युग-युग में प्रकट होता हूँ।
  words: |
    paritrāṇāya | for the protection | रक्षा के लिए
    sādhūnām | of the good | सज्जनों की
    vināśāya | for the destruction | विनाश के लिए
    ca | and | और
    duṣkṛtām | of evildoers | दुष्कर्म करने वालों के
    dharma-saṃsthāpana-arthāya | to establish dharma firmly | धर्म की स्थापना के लिए
    sambhavāmi | I come into being | मैं प्रकट होता हूँ
    yuge | in age | युग में
    yuge | after age | हर युग में

- verse: 9
  speaker: Krishna
  lines:
    - जन्म कर्म च मे दिव्यमेवं यो वेत्ति तत्त्वतः
    - त्यक्त्वा देहं पुनर्जन्म नैति मामेति सोऽर्जुन
  en: >-
    My birth and my action are divine. Whoever truly knows them in this way is not born again on leaving the body. He comes to me, Arjuna.
  hi: >-
    हे अर्जुन, मेरे जन्म और कर्म दिव्य हैं। जो इन्हें इस प्रकार यथार्थ रूप से जानता है, वह देह छोड़कर फिर जन्म नहीं पाता, मुझे पाता है।
  words: |
    janma | birth | जन्म
    karma | action | कर्म
    ca | and | और
    me | my | मेरा
    divyam | divine | दिव्य
    evam | in this way | इस प्रकार
    yaḥ | who | जो
    vetti | knows | जानता है
    tattvataḥ | truly | यथार्थ रूप से
    tyaktvā | having left | छोड़कर
    deham | the body | देह को
    punaḥ-janma | to rebirth | पुनर्जन्म को
    na | not | नहीं
    eti | goes | पाता
    mām | to me | मुझे
    eti | comes | पाता है
    saḥ | he | वह
    arjuna | O Arjuna | हे अर्जुन

- verse: 10
  speaker: Krishna
  lines:
    - वीतरागभयक्रोधा मन्मया मामुपाश्रिताः
    - बहवो ज्ञानतपसा पूता मद्भावमागताः
  en: >-
    Free from attraction, fear and anger, filled with me, taking refuge in me, many have been purified by the austerity of knowledge and have come to my state of being.
  hi: >-
    राग, भय और क्रोध से मुक्त, मुझमें तन्मय और मेरी शरण में आए हुए बहुत से लोग ज्ञानरूपी तप से पवित्र होकर मेरे स्वरूप को पा चुके हैं।
  words: |
    vīta-rāga-bhaya-krodhāḥ | free from attraction, fear and anger | राग, भय और क्रोध से मुक्त
    mat-mayāḥ | filled with me | मुझमें तन्मय
    mām | in me | मेरी
    upāśritāḥ | taking refuge | शरण में आए हुए
    bahavaḥ | many | बहुत से लोग
    jñāna-tapasā | by the austerity of knowledge | ज्ञानरूपी तप से
    pūtāḥ | purified | पवित्र होकर
    mat-bhāvam | to my state of being | मेरे स्वरूप को
    āgatāḥ | have come | पा चुके हैं

- verse: 11
  speaker: Krishna
  lines:
    - ये यथा मां प्रपद्यन्ते तांस्तथैव भजाम्यहम्
    - मम वर्त्मानुवर्तन्ते मनुष्याः पार्थ सर्वशः
  en: >-
    In whatever way people turn to me, in that same way I receive them. In all their ways, Partha, it is my path that people follow.
  hi: >-
    जो जिस प्रकार मेरी शरण में आते हैं, मैं उन्हें उसी प्रकार अपनाता हूँ। हे पार्थ, मनुष्य सब प्रकार से मेरे ही मार्ग पर चलते हैं।
  words: |
    ye | those who | जो
    yathā | in whatever way | जिस प्रकार
    mām | to me | मेरी
    prapadyante | turn | शरण में आते हैं
    tān | them | उन्हें
    tathā | in that way | उस प्रकार
    eva | just | ही
    bhajāmi | receive | अपनाता हूँ
    aham | I | मैं
    mama | my | मेरे
    vartma | path | मार्ग का
    anuvartante | follow | अनुसरण करते हैं
    manuṣyāḥ | people | मनुष्य
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sarvaśaḥ | in every way | सब प्रकार से

- verse: 12
  speaker: Krishna
  lines:
    - काङ्क्षन्तः कर्मणां सिद्धिं यजन्त इह देवताः
    - क्षिप्रं हि मानुषे लोके सिद्धिर्भवति कर्मजा
  en: >-
    Those who long for their actions to succeed sacrifice here to the gods, for in the human world the success born of action comes quickly.
  hi: >-
    कर्मों की सफलता चाहने वाले लोग यहाँ देवताओं की पूजा करते हैं, क्योंकि मनुष्यलोक में कर्म से मिलने वाली सिद्धि शीघ्र होती है।
  words: |
    kāṅkṣantaḥ | those longing for | चाहने वाले
    karmaṇām | of actions | कर्मों की
    siddhim | the success | सफलता को
    yajante | sacrifice to | पूजते हैं
    iha | here | यहाँ
    devatāḥ | the gods | देवताओं को
    kṣipram | quickly | शीघ्र
    hi | for | क्योंकि
    mānuṣe | in the human | मनुष्यों के
    loke | in the world | लोक में
    siddhiḥ | success | सिद्धि
    bhavati | comes | होती है
    karma-jā | born of action | कर्म से उत्पन्न

- verse: 13
  speaker: Krishna
  lines:
    - चातुर्वर्ण्यं मया सृष्टं गुणकर्मविभागशः
    - तस्य कर्तारमपि मां विद्ध्यकर्तारमव्ययम्
  en: >-
    I created the four social orders according to the division of gunas and actions. Though I am their maker, know me as the changeless one who does not act.
  hi: >-
    गुणों और कर्मों के विभाग के अनुसार मैंने चार वर्णों की व्यवस्था रची है। उसका कर्ता होने पर भी मुझे तुम अकर्ता और अविनाशी जानो।
  words: |
    cāturvarṇyam | the four social orders | चार वर्णों की व्यवस्था
    mayā | by me | मेरे द्वारा
    sṛṣṭam | were created | रची गई है
    guṇa-karma-vibhāgaśaḥ | by the division of gunas and actions | गुण-कर्म के विभाग के अनुसार
    tasya | of that | उसका
    kartāram | the maker | कर्ता
    api | though | होने पर भी
    mām | me | मुझे
    viddhi | know | जानो
    akartāram | as the non-doer | अकर्ता
    avyayam | changeless | अविनाशी

- verse: 14
  speaker: Krishna
  lines:
    - न मां कर्माणि लिम्पन्ति न मे कर्मफले स्पृहा
    - इति मां योऽभिजानाति कर्मभिर्न स बध्यते
  en: >-
    Actions do not stain me, and I have no longing for the fruit of action. Whoever recognises me in this way is not bound by actions.
  hi: >-
    कर्म मुझे लिप्त नहीं करते, और न मुझे कर्म के फल की लालसा है। जो मुझे इस प्रकार पहचान लेता है, वह कर्मों से नहीं बँधता।
  words: |
    na | not | नहीं
    mām | me | मुझे
    karmāṇi | actions | कर्म
    limpanti | stain | लिप्त करते
    na | nor | न
    me | my | मेरी
    karma-phale | for the fruit of action | कर्म के फल में
    spṛhā | longing | लालसा
    iti | in this way | इस प्रकार
    mām | me | मुझे
    yaḥ | who | जो
    abhijānāti | recognises | पहचानता है
    karmabhiḥ | by actions | कर्मों से
    na | not | नहीं
    saḥ | he | वह
    badhyate | is bound | बँधता

- verse: 15
  speaker: Krishna
  lines:
    - एवं ज्ञात्वा कृतं कर्म पूर्वैरपि मुमुक्षुभिः
    - कुरु कर्मैव तस्मात्त्वं पूर्वैः पूर्वतरं कृतम्
  en: >-
    Knowing this, even the ancients who sought liberation performed action. Therefore you too must act, as the ancients did long ago.
  hi: >-
    ऐसा जानकर मोक्ष चाहने वाले पूर्वजों ने भी कर्म किया था। इसलिए तुम कर्म ही करो, जैसा पूर्वजों ने प्राचीन काल में किया।
  words: |
    evam | thus | ऐसा
    jñātvā | having known | जानकर
    kṛtam | was done | किया गया
    karma | action | कर्म
    pūrvaiḥ | by the ancients | पूर्वजों द्वारा
    api | even | भी
    mumukṣubhiḥ | by seekers of liberation | मोक्ष चाहने वालों द्वारा
    kuru | do | करो
    karma | action | कर्म
    eva | indeed | ही
    tasmāt | therefore | इसलिए
    tvam | you | तुम
    pūrvaiḥ | by the ancients | पूर्वजों द्वारा
    pūrvataram | long ago | प्राचीन काल में
    kṛtam | done | किया गया

- verse: 16
  speaker: Krishna
  lines:
    - किं कर्म किमकर्मेति कवयोऽप्यत्र मोहिताः
    - तत्ते कर्म प्रवक्ष्यामि यज्ज्ञात्वा मोक्ष्यसेऽशुभात्
  en: >-
    What is action, and what is inaction? Even the wise are confused about this. So I will explain action to you, and knowing it you will be freed from evil.
  hi: >-
    कर्म क्या है और अकर्म क्या है, इस विषय में विद्वान भी भ्रमित हैं। इसलिए मैं तुम्हें कर्म समझाऊँगा, जिसे जानकर तुम अशुभ से मुक्त हो जाओगे।
  words: |
    kim | what is | क्या है
    karma | action | कर्म
    kim | what is | क्या है
    akarma | inaction | अकर्म
    iti | thus | ऐसे
    kavayaḥ | the wise | विद्वान
    api | even | भी
    atra | about this | इस विषय में
    mohitāḥ | are confused | भ्रमित हैं
    tat | so | इसलिए
    te | to you | तुम्हें
    karma | action | कर्म
    pravakṣyāmi | I will explain | मैं समझाऊँगा
    yat | which | जिसे
    jñātvā | having known | जानकर
    mokṣyase | you will be freed | तुम मुक्त हो जाओगे
    aśubhāt | from evil | अशुभ से

- verse: 17
  speaker: Krishna
  lines:
    - कर्मणो ह्यपि बोद्धव्यं बोद्धव्यं च विकर्मणः
    - अकर्मणश्च बोद्धव्यं गहना कर्मणो गतिः
  en: >-
    For one must understand action, one must understand wrong action, and one must understand inaction. The way of action is hard to fathom.
  hi: >-
    कर्म का स्वरूप भी समझना चाहिए, अनुचित कर्म का भी समझना चाहिए और अकर्म का भी समझना चाहिए, क्योंकि कर्म की गति गहन है।
  words: |
    karmaṇaḥ | about action | कर्म के विषय में
    hi | for | क्योंकि
    api | also | भी
    boddhavyam | one must understand | समझना चाहिए
    boddhavyam | one must understand | समझना चाहिए
    ca | and | और
    vikarmaṇaḥ | about wrong action | अनुचित कर्म के विषय में
    akarmaṇaḥ | about inaction | अकर्म के विषय में
    ca | and | और
    boddhavyam | one must understand | समझना चाहिए
    gahanā | hard to fathom | गहन
    karmaṇaḥ | of action | कर्म की
    gatiḥ | the way | गति

- verse: 18
  speaker: Krishna
  lines:
    - कर्मण्यकर्म यः पश्येदकर्मणि च कर्म यः
    - स बुद्धिमान्मनुष्येषु स युक्तः कृत्स्नकर्मकृत्
  en: >-
    Whoever can see inaction in action, and action in inaction, is wise among people. He is steadfast in yoga, a doer of all action.
  hi: >-
    जो कर्म में अकर्म देखता है और जो अकर्म में कर्म देखता है, वह मनुष्यों में बुद्धिमान है। वह योगयुक्त है और समस्त कर्म करने वाला है।
  words: |
    karmaṇi | in action | कर्म में
    akarma | inaction | अकर्म
    yaḥ | who | जो
    paśyet | can see | देखे
    akarmaṇi | in inaction | अकर्म में
    ca | and | और
    karma | action | कर्म
    yaḥ | who | जो
    saḥ | he | वह
    buddhimān | is wise | बुद्धिमान है
    manuṣyeṣu | among people | मनुष्यों में
    saḥ | he | वह
    yuktaḥ | is steadfast in yoga | योगयुक्त है
    kṛtsna-karma-kṛt | a doer of all action | समस्त कर्म करने वाला

- verse: 19
  speaker: Krishna
  lines:
    - यस्य सर्वे समारम्भाः कामसङ्कल्पवर्जिताः
    - ज्ञानाग्निदग्धकर्माणं तमाहुः पण्डितं बुधाः
  en: >-
    When all that a person undertakes is free from desire and selfish purpose, and his actions are burnt up in the fire of knowledge, the wise call him learned.
  hi: >-
    जिसके सभी कार्य कामना और संकल्प से रहित हैं, और जिसके कर्म ज्ञान की अग्नि में जल चुके हैं, उसे ज्ञानीजन पंडित कहते हैं।
  words: |
    yasya | whose | जिसके
    sarve | all | सभी
    samārambhāḥ | undertakings | कार्य
    kāma-saṅkalpa-varjitāḥ | free from desire and selfish purpose | कामना और संकल्प से रहित
    jñāna-agni-dagdha-karmāṇam | with actions burnt in knowledge’s fire | ज्ञान की अग्नि में जले कर्मों वाले
    tam | him | उसको
    āhuḥ | call | कहते हैं
    paṇḍitam | learned | पंडित
    budhāḥ | the wise | ज्ञानीजन

- verse: 20
  speaker: Krishna
  lines:
    - त्यक्त्वा कर्मफलासङ्गं नित्यतृप्तो निराश्रयः
    - कर्मण्यभिप्रवृत्तोऽपि नैव किञ्चित्करोति सः
  en: >-
    He has given up attachment to the fruit of action, is always satisfied, and depends on nothing. Even when fully engaged in action, he does nothing at all.
  hi: >-
    जो कर्मफल की आसक्ति छोड़कर सदा तृप्त रहता है और किसी पर आश्रित नहीं है, वह कर्म में पूरी तरह लगा होने पर भी कुछ नहीं करता।
  words: |
    tyaktvā | having given up | छोड़कर
    karma-phala-āsaṅgam | attachment to action’s fruit | कर्मफल की आसक्ति को
    nitya-tṛptaḥ | always satisfied | सदा तृप्त
    nirāśrayaḥ | depending on nothing | किसी पर आश्रित नहीं
    karmaṇi | in action | कर्म में
    abhipravṛttaḥ | fully engaged | पूरी तरह लगा हुआ
    api | even though | भी
    na | not | नहीं
    eva | at all | बिलकुल
    kiñcit | anything | कुछ
    karoti | does | करता
    saḥ | he | वह

- verse: 21
  speaker: Krishna
  lines:
    - निराशीर्यतचित्तात्मा त्यक्तसर्वपरिग्रहः
    - शारीरं केवलं कर्म कुर्वन्नाप्नोति किल्बिषम्
  en: >-
    Expecting nothing, with mind and body controlled, having given up all possessions, he acts with the body alone and incurs no guilt.
  hi: >-
    जो आशारहित है, जिसने चित्त और शरीर को वश में कर लिया है और सब संग्रह छोड़ दिया है, वह केवल शरीर से कर्म करता हुआ पाप का भागी नहीं होता।
  words: |
    nirāśīḥ | expecting nothing | आशारहित
    yata-citta-ātmā | with mind and body controlled | संयमित चित्त और शरीर वाला
    tyakta-sarva-parigrahaḥ | having given up all possessions | सब संग्रह छोड़ चुका
    śārīram | bodily | शारीरिक
    kevalam | only | केवल
    karma | action | कर्म
    kurvan | doing | करता हुआ
    na | not | नहीं
    āpnoti | incurs | पाता
    kilbiṣam | guilt | पाप को

- verse: 22
  speaker: Krishna
  lines:
    - यदृच्छालाभसन्तुष्टो द्वन्द्वातीतो विमत्सरः
    - समः सिद्धावसिद्धौ च कृत्वापि न निबध्यते
  en: >-
    Content with what comes unsought, beyond the pairs of opposites, free from envy, the same in success and failure, he is not bound even when he acts.
  hi: >-
    जो अपने आप मिली वस्तु से संतुष्ट है, द्वंद्वों से परे है, ईर्ष्या से रहित है और सफलता तथा असफलता में समान रहता है, वह कर्म करके भी नहीं बँधता।
  words: |
    yadṛcchā-lābha-santuṣṭaḥ | content with what comes unsought | अपने आप मिले से संतुष्ट
    dvandva-atītaḥ | beyond the pairs of opposites | द्वंद्वों से परे
    vimatsaraḥ | free from envy | ईर्ष्या से रहित
    samaḥ | the same | समान
    siddhau | in success | सफलता में
    asiddhau | in failure | असफलता में
    ca | and | और
    kṛtvā | having acted | कर्म करके
    api | even | भी
    na | not | नहीं
    nibadhyate | is bound | बँधता

- verse: 23
  speaker: Krishna
  lines:
    - गतसङ्गस्य मुक्तस्य ज्ञानावस्थितचेतसः
    - यज्ञायाचरतः कर्म समग्रं प्रविलीयते
  en: >-
    When a person is rid of attachment and free, with a mind settled in knowledge, and acts for the sake of sacrifice, the whole of his action dissolves.
  hi: >-
    जिसकी आसक्ति मिट गई है, जो मुक्त है, जिसका चित्त ज्ञान में स्थित है और जो यज्ञ के लिए आचरण करता है, उसका सारा कर्म विलीन हो जाता है।
  words: |
    gata-saṅgasya | of one rid of attachment | आसक्तिरहित मनुष्य का
    muktasya | of one who is free | मुक्त का
    jñāna-avasthita-cetasaḥ | whose mind is settled in knowledge | ज्ञान में स्थित चित्त वाले का
    yajñāya | for sacrifice | यज्ञ के लिए
    ācarataḥ | of one who acts | आचरण करने वाले का
    karma | the action | कर्म
    samagram | whole | सारा
    pravilīyate | dissolves | विलीन हो जाता है

- verse: 24
  speaker: Krishna
  lines:
    - ब्रह्मार्पणं ब्रह्म हविर्ब्रह्माग्नौ ब्रह्मणा हुतम्
    - ब्रह्मैव तेन गन्तव्यं ब्रह्मकर्मसमाधिना
  en: >-
    The act of offering is Brahman. The oblation is Brahman, poured by Brahman into the fire of Brahman. Brahman alone is to be reached by one absorbed in the action that is Brahman.
  hi: >-
    अर्पण ब्रह्म है, हवि ब्रह्म है, और ब्रह्मरूपी अग्नि में ब्रह्म के द्वारा आहुति दी जाती है। जो ब्रह्मरूपी कर्म में लीन है, उसका गंतव्य ब्रह्म ही है।
  words: |
    brahma | Brahman | ब्रह्म
    arpaṇam | the act of offering | अर्पण
    brahma | Brahman | ब्रह्म
    haviḥ | the oblation | हवि
    brahma-agnau | into the fire of Brahman | ब्रह्मरूपी अग्नि में
    brahmaṇā | by Brahman | ब्रह्म के द्वारा
    hutam | poured | होम किया गया
    brahma | Brahman | ब्रह्म
    eva | alone | ही
    tena | by him | उसके द्वारा
    gantavyam | is to be reached | पाने योग्य है
    brahma-karma-samādhinā | absorbed in action that is Brahman | ब्रह्मरूपी कर्म में लीन मनुष्य द्वारा

- verse: 25
  speaker: Krishna
  lines:
    - दैवमेवापरे यज्ञं योगिनः पर्युपासते
    - ब्रह्माग्नावपरे यज्ञं यज्ञेनैवोपजुह्वति
  en: >-
    Some yogis devote themselves to sacrifice for the gods alone. Others offer the sacrifice, by means of sacrifice itself, into the fire of Brahman.
  hi: >-
    कुछ योगी देवताओं के लिए किए जाने वाले यज्ञ का ही अनुष्ठान करते हैं। दूसरे ब्रह्मरूपी अग्नि में यज्ञ के द्वारा ही यज्ञ की आहुति देते हैं।
  words: |
    daivam | meant for the gods | देवताओं से संबंधित
    eva | alone | ही
    apare | some | कुछ
    yajñam | sacrifice | यज्ञ का
    yoginaḥ | yogis | योगी
    paryupāsate | devote themselves to | अनुष्ठान करते हैं
    brahma-agnau | into the fire of Brahman | ब्रह्मरूपी अग्नि में
    apare | others | दूसरे
    yajñam | the sacrifice | यज्ञ की
    yajñena | by means of sacrifice | यज्ञ के द्वारा
    eva | itself | ही
    upajuhvati | offer | आहुति देते हैं

- verse: 26
  speaker: Krishna
  lines:
    - श्रोत्रादीनीन्द्रियाण्यन्ये संयमाग्निषु जुह्वति
    - शब्दादीन्विषयानन्य इन्द्रियाग्निषु जुह्वति
  en: >-
    Some offer hearing and the other senses into the fires of restraint. Others offer sound and the other sense objects into the fires of the senses.
  hi: >-
    कुछ लोग कान आदि इंद्रियों की आहुति संयम की अग्नियों में देते हैं। दूसरे शब्द आदि विषयों की आहुति इंद्रियों की अग्नियों में देते हैं।
  words: |
    śrotra-ādīni | hearing and the rest | कान आदि
    indriyāṇi | the senses | इंद्रियों की
    anye | some | कुछ लोग
    saṃyama-agniṣu | into the fires of restraint | संयम की अग्नियों में
    juhvati | offer | आहुति देते हैं
    śabda-ādīn | sound and the rest | शब्द आदि
    viṣayān | the sense objects | विषयों की
    anye | others | दूसरे
    indriya-agniṣu | into the senses’ fires | इंद्रियों की अग्नियों में
    juhvati | offer | आहुति देते हैं

- verse: 27
  speaker: Krishna
  lines:
    - सर्वाणीन्द्रियकर्माणि प्राणकर्माणि चापरे
    - आत्मसंयमयोगाग्नौ जुह्वति ज्ञानदीपिते
  en: >-
    Others offer all the actions of the senses, and the actions of the life breath, into the fire of the yoga of self-restraint, which knowledge has kindled.
  hi: >-
    अन्य लोग इंद्रियों की सब क्रियाओं और प्राणों की क्रियाओं की आहुति ज्ञान से प्रज्वलित आत्मसंयम-योग की अग्नि में देते हैं।
  words: |
    sarvāṇi | all | सब
    indriya-karmāṇi | actions of the senses | इंद्रियों की क्रियाओं की
    prāṇa-karmāṇi | actions of the life breath | प्राणों की क्रियाओं की
    ca | and | और
    apare | others | अन्य लोग
    ātma-saṃyama-yoga-agnau | into the fire of self-restraint’s yoga | आत्मसंयम-योग की अग्नि में
    juhvati | offer | आहुति देते हैं
    jñāna-dīpite | kindled by knowledge | ज्ञान से प्रज्वलित

- verse: 28
  speaker: Krishna
  lines:
    - द्रव्ययज्ञास्तपोयज्ञा योगयज्ञास्तथापरे
    - स्वाध्यायज्ञानयज्ञाश्च यतयः संशितव्रताः
  en: >-
    Some make their sacrifice with wealth, some with austerity, and others with yoga. Still others, seekers strict in their vows, make it with sacred study and knowledge.
  hi: >-
    कुछ लोग द्रव्य से यज्ञ करते हैं, कुछ तप से और कुछ योग से। और कठोर व्रत वाले कुछ साधक स्वाध्याय तथा ज्ञान से यज्ञ करते हैं।
  words: |
    dravya-yajñāḥ | those sacrificing with wealth | द्रव्य से यज्ञ करने वाले
    tapaḥ-yajñāḥ | those sacrificing with austerity | तप से यज्ञ करने वाले
    yoga-yajñāḥ | those sacrificing with yoga | योग से यज्ञ करने वाले
    tathā | likewise | वैसे ही
    apare | others | दूसरे
    svādhyāya-jñāna-yajñāḥ | those sacrificing with study and knowledge | स्वाध्याय और ज्ञान से यज्ञ करने वाले
    ca | and | और
    yatayaḥ | striving seekers | यत्नशील साधक
    saṃśita-vratāḥ | strict in their vows | कठोर व्रत वाले

- verse: 29
  speaker: Krishna
  lines:
    - अपाने जुह्वति प्राणं प्राणेऽपानं तथापरे
    - प्राणापानगती रुद्ध्वा प्राणायामपरायणाः
  en: >-
    Others, devoted to breath control, offer the outward breath into the inward and the inward breath into the outward, holding back the movement of both.
  hi: >-
    प्राणायाम में तत्पर अन्य लोग प्राण और अपान की गति को रोककर अपान में प्राण की और प्राण में अपान की आहुति देते हैं।
  words: |
    apāne | into the inward breath | अपान में
    juhvati | offer | आहुति देते हैं
    prāṇam | the outward breath | प्राण की
    prāṇe | into the outward breath | प्राण में
    apānam | the inward breath | अपान की
    tathā | likewise | वैसे ही
    apare | others | अन्य लोग
    prāṇa-apāna-gatī | the movements of both breaths | प्राण और अपान की गति को
    ruddhvā | having held back | रोककर
    prāṇāyāma-parāyaṇāḥ | devoted to breath control | प्राणायाम में तत्पर

- verse: 30
  speaker: Krishna
  lines:
    - अपरे नियताहाराः प्राणान्प्राणेषु जुह्वति
    - सर्वेऽप्येते यज्ञविदो यज्ञक्षपितकल्मषाः
  en: >-
    Others regulate their food and offer the life breaths into the life breaths. All of these understand sacrifice, and sacrifice has worn away their impurities.
  hi: >-
    नियमित आहार करने वाले अन्य लोग प्राणों की आहुति प्राणों में देते हैं। ये सभी यज्ञ को जानने वाले हैं और यज्ञ से इनके पाप नष्ट हो चुके हैं।
  words: |
    apare | others | अन्य लोग
    niyata-āhārāḥ | regulating their food | नियमित आहार वाले
    prāṇān | the life breaths | प्राणों की
    prāṇeṣu | into the life breaths | प्राणों में
    juhvati | offer | आहुति देते हैं
    sarve | all | सब
    api | indeed | ही
    ete | these | ये
    yajña-vidaḥ | knowers of sacrifice | यज्ञ को जानने वाले
    yajña-kṣapita-kalmaṣāḥ | with impurities worn away by sacrifice | यज्ञ से नष्ट हुए पापों वाले

- verse: 31
  speaker: Krishna
  lines:
    - यज्ञशिष्टामृतभुजो यान्ति ब्रह्म सनातनम्
    - नायं लोकोऽस्त्ययज्ञस्य कुतोऽन्यः कुरुसत्तम
  en: >-
    Those who eat the nectar left from sacrifice go to the eternal Brahman. This world is not for one who makes no sacrifice, best of the Kurus. How then could the other be?
  hi: >-
    यज्ञ से बचे अमृत का भोग करने वाले सनातन ब्रह्म को पाते हैं। हे कुरुश्रेष्ठ, यज्ञ न करने वाले के लिए यह लोक भी नहीं है, फिर दूसरा कहाँ से होगा?
  words: |
    yajña-śiṣṭa-amṛta-bhujaḥ | those eating nectar left from sacrifice | यज्ञ से बचा अमृत भोगने वाले
    yānti | go | पाते हैं
    brahma | to Brahman | ब्रह्म को
    sanātanam | eternal | सनातन
    na | not | नहीं
    ayam | this | यह
    lokaḥ | world | लोक
    asti | is | है
    ayajñasya | for one without sacrifice | यज्ञ न करने वाले का
    kutaḥ | how then | कहाँ से
    anyaḥ | the other | दूसरा
    kuru-sattama | O best of Kurus (Arjuna) | हे कुरुश्रेष्ठ (अर्जुन)

- verse: 32
  speaker: Krishna
  lines:
    - एवं बहुविधा यज्ञा वितता ब्रह्मणो मुखे
    - कर्मजान्विद्धि तान्सर्वानेवं ज्ञात्वा विमोक्ष्यसे
  en: >-
    So sacrifices of many kinds are spread out in the mouth of Brahman. Know that they are all born of action. Knowing this, you will be freed.
  hi: >-
    इस प्रकार अनेक तरह के यज्ञ ब्रह्म के मुख में फैले हुए हैं। उन सबको कर्म से उत्पन्न जानो। ऐसा जानकर तुम मुक्त हो जाओगे।
  words: |
    evam | in this way | इस प्रकार
    bahu-vidhāḥ | of many kinds | अनेक तरह के
    yajñāḥ | sacrifices | यज्ञ
    vitatāḥ | are spread out | फैले हुए हैं
    brahmaṇaḥ | of Brahman (the Veda) | ब्रह्म (वेद) के
    mukhe | in the mouth | मुख में
    karma-jān | born of action | कर्म से उत्पन्न
    viddhi | know | जानो
    tān | them | उन
    sarvān | all | सबको
    evam | thus | ऐसा
    jñātvā | having known | जानकर
    vimokṣyase | you will be freed | तुम मुक्त हो जाओगे

- verse: 33
  speaker: Krishna
  lines:
    - श्रेयान्द्रव्यमयाद्यज्ञाज्ज्ञानयज्ञः परन्तप
    - सर्वं कर्माखिलं पार्थ ज्ञाने परिसमाप्यते
  en: >-
    The sacrifice of knowledge is better than a sacrifice of material things, scorcher of foes. All action, without exception, finds its completion in knowledge, Partha.
  hi: >-
    हे परंतप, द्रव्य से होने वाले यज्ञ की अपेक्षा ज्ञानयज्ञ श्रेष्ठ है। हे पार्थ, सारे के सारे कर्म ज्ञान में पूर्णता पाते हैं।
  words: |
    śreyān | is better | श्रेष्ठ है
    dravya-mayāt | made of material things | द्रव्य से होने वाले
    yajñāt | than a sacrifice | यज्ञ से
    jñāna-yajñaḥ | the sacrifice of knowledge | ज्ञानयज्ञ
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)
    sarvam | all | सारा
    karma | action | कर्म
    akhilam | without exception | पूरी तरह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    jñāne | in knowledge | ज्ञान में
    parisamāpyate | finds its completion | पूर्णता पाता है

- verse: 34
  speaker: Krishna
  lines:
    - तद्विद्धि प्रणिपातेन परिप्रश्नेन सेवया
    - उपदेक्ष्यन्ति ते ज्ञानं ज्ञानिनस्तत्त्वदर्शिनः
  en: >-
    Learn that knowledge by bowing in humility, by asking questions, and by service. The wise, who have seen the truth, will teach it to you.
  hi: >-
    उस ज्ञान को तुम विनम्र प्रणाम करके, भली-भाँति प्रश्न पूछकर और सेवा करके जानो। तत्त्व को देखने वाले ज्ञानी तुम्हें उसका उपदेश देंगे।
  words: |
    tat | that | उसे
    viddhi | learn | जानो
    praṇipātena | by bowing in humility | विनम्र प्रणाम से
    paripraśnena | by thorough questioning | भली-भाँति प्रश्न पूछने से
    sevayā | by service | सेवा से
    upadekṣyanti | will teach | उपदेश देंगे
    te | to you | तुम्हें
    jñānam | knowledge | ज्ञान का
    jñāninaḥ | the wise | ज्ञानी
    tattva-darśinaḥ | who see the truth | तत्त्व को देखने वाले

- verse: 35
  speaker: Krishna
  lines:
    - यज्ज्ञात्वा न पुनर्मोहमेवं यास्यसि पाण्डव
    - येन भूतान्यशेषेण द्रक्ष्यस्यात्मन्यथो मयि
  en: >-
    Once you know it, Pandava, you will not fall into such delusion again. Through it you will see all beings, without exception, in the Self, and then in me.
  hi: >-
    हे पांडव, उसे जानकर तुम फिर इस प्रकार मोह में नहीं पड़ोगे। उससे तुम समस्त प्राणियों को आत्मा में और फिर मुझमें देखोगे।
  words: |
    yat | which | जिसे
    jñātvā | having known | जानकर
    na | not | नहीं
    punaḥ | again | फिर
    moham | into delusion | मोह में
    evam | in this way | इस प्रकार
    yāsyasi | you will fall | तुम पड़ोगे
    pāṇḍava | O Pandava (Arjuna) | हे पांडव (अर्जुन)
    yena | through which | जिससे
    bhūtāni | beings | प्राणियों को
    aśeṣeṇa | without exception | बिना किसी को छोड़े
    drakṣyasi | you will see | तुम देखोगे
    ātmani | in the Self | आत्मा में
    atho | and then | और फिर
    mayi | in me | मुझमें

- verse: 36
  speaker: Krishna
  lines:
    - अपि चेदसि पापेभ्यः सर्वेभ्यः पापकृत्तमः
    - सर्वं ज्ञानप्लवेनैव वृजिनं सन्तरिष्यसि
  en: >-
    Even if you have sinned more than all other sinners, you will cross over all wrongdoing on the raft of knowledge alone.
  hi: >-
    यदि तुम सब पापियों से भी बढ़कर पाप करने वाले हो, तब भी ज्ञान की नौका से ही सारे पाप को पार कर जाओगे।
  words: |
    api | even | भी
    cet | if | यदि
    asi | you are | तुम हो
    pāpebhyaḥ | than sinners | पापियों से
    sarvebhyaḥ | than all | सब
    pāpa-kṛttamaḥ | the greatest doer of sin | सबसे बढ़कर पाप करने वाले
    sarvam | all | सारे
    jñāna-plavena | by the raft of knowledge | ज्ञान की नौका से
    eva | alone | ही
    vṛjinam | wrongdoing | पाप को
    santariṣyasi | you will cross over | पार कर जाओगे

- verse: 37
  speaker: Krishna
  lines:
    - यथैधांसि समिद्धोऽग्निर्भस्मसात्कुरुतेऽर्जुन
    - ज्ञानाग्निः सर्वकर्माणि भस्मसात्कुरुते तथा
  en: >-
    As a blazing fire turns firewood to ashes, Arjuna, so the fire of knowledge turns all actions to ashes.
  hi: >-
    हे अर्जुन, जैसे धधकती आग ईंधन को भस्म कर देती है, वैसे ही ज्ञान की अग्नि सब कर्मों को भस्म कर देती है।
  words: |
    yathā | as | जैसे
    edhāṃsi | firewood | ईंधन को
    samiddhaḥ | blazing | धधकती हुई
    agniḥ | a fire | आग
    bhasmasāt | to ashes | भस्म
    kurute | turns | कर देती है
    arjuna | O Arjuna | हे अर्जुन
    jñāna-agniḥ | the fire of knowledge | ज्ञान की अग्नि
    sarva-karmāṇi | all actions | सब कर्मों को
    bhasmasāt | to ashes | भस्म
    kurute | turns | कर देती है
    tathā | so | वैसे ही

- verse: 38
  speaker: Krishna
  lines:
    - न हि ज्ञानेन सदृशं पवित्रमिह विद्यते
    - तत्स्वयं योगसंसिद्धः कालेनात्मनि विन्दति
  en: >-
    Truly, nothing in this world purifies as knowledge does. In time, one who is perfected in yoga finds it for himself, in the Self.
  hi: >-
    इस संसार में ज्ञान के समान पवित्र करने वाला सचमुच कुछ नहीं है। योग में सिद्ध हुआ मनुष्य समय आने पर उसे स्वयं ही आत्मा में पा लेता है।
  words: |
    na | not | नहीं
    hi | truly | सचमुच
    jñānena | to knowledge | ज्ञान के
    sadṛśam | equal | समान
    pavitram | a purifier | पवित्र करने वाला
    iha | in this world | इस संसार में
    vidyate | there is | है
    tat | that | उसे
    svayam | for himself | स्वयं
    yoga-saṃsiddhaḥ | one perfected in yoga | योग में सिद्ध हुआ मनुष्य
    kālena | in time | समय आने पर
    ātmani | in the Self | आत्मा में
    vindati | finds | पा लेता है

- verse: 39
  speaker: Krishna
  lines:
    - श्रद्धावाँल्लभते ज्ञानं तत्परः संयतेन्द्रियः
    - ज्ञानं लब्ध्वा परां शान्तिमचिरेणाधिगच्छति
  en: >-
    Knowledge is gained by one who has faith, who is intent on it and has restrained the senses. Having gained knowledge, he soon reaches the highest peace.
  hi: >-
    जो श्रद्धावान है, तत्पर है और जिसकी इंद्रियाँ वश में हैं, वह ज्ञान पाता है। ज्ञान पाकर वह शीघ्र ही परम शांति प्राप्त कर लेता है।
  words: |
    śraddhāvān | one who has faith | श्रद्धावान
    labhate | gains | पाता है
    jñānam | knowledge | ज्ञान को
    tat-paraḥ | intent on it | उसमें तत्पर
    saṃyata-indriyaḥ | with senses restrained | संयमित इंद्रियों वाला
    jñānam | knowledge | ज्ञान को
    labdhvā | having gained | पाकर
    parām | the highest | परम
    śāntim | peace | शांति को
    acireṇa | soon | शीघ्र
    adhigacchati | reaches | प्राप्त कर लेता है

- verse: 40
  speaker: Krishna
  lines:
    - अज्ञश्चाश्रद्दधानश्च संशयात्मा विनश्यति
    - नायं लोकोऽस्ति न परो न सुखं संशयात्मनः
  en: >-
    One who is ignorant, without faith and full of doubt comes to ruin. For the doubting mind there is neither this world, nor the next, nor happiness.
  hi: >-
    अज्ञानी, श्रद्धाहीन और संशय से भरे मन वाला मनुष्य नष्ट हो जाता है। संशयग्रस्त के लिए न यह लोक है, न परलोक और न सुख।
  words: |
    ajñaḥ | one who is ignorant | अज्ञानी
    ca | and | और
    aśraddadhānaḥ | without faith | श्रद्धाहीन
    ca | and | और
    saṃśaya-ātmā | with a doubting mind | संशय भरे मन वाला
    vinaśyati | comes to ruin | नष्ट हो जाता है
    na | neither | न
    ayam | this | यह
    lokaḥ | world | लोक
    asti | there is | है
    na | nor | न
    paraḥ | the next | परलोक
    na | nor | न
    sukham | happiness | सुख
    saṃśaya-ātmanaḥ | for the doubting mind | संशयग्रस्त के लिए

- verse: 41
  speaker: Krishna
  lines:
    - योगसंन्यस्तकर्माणं ज्ञानसञ्छिन्नसंशयम्
    - आत्मवन्तं न कर्माणि निबध्नन्ति धनञ्जय
  en: >-
    Actions do not bind one who has renounced actions through yoga, whose doubts are cut away by knowledge, and who is master of himself, Dhananjaya.
  hi: >-
    हे धनंजय, जिसने योग के द्वारा कर्मों का संन्यास किया है, जिसके संशय ज्ञान से कट गए हैं और जो स्वयं को वश में रखता है, उसे कर्म नहीं बाँधते।
  words: |
    yoga-saṃnyasta-karmāṇam | one who renounced actions through yoga | योग से कर्म त्यागने वाले को
    jñāna-sañchinna-saṃśayam | whose doubts knowledge has cut away | ज्ञान से कटे संशय वाले को
    ātmavantam | who is master of himself | आत्मसंयमी को
    na | not | नहीं
    karmāṇi | actions | कर्म
    nibadhnanti | bind | बाँधते
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)

- verse: 42
  speaker: Krishna
  lines:
    - तस्मादज्ञानसम्भूतं हृत्स्थं ज्ञानासिनात्मनः
    - छित्त्वैनं संशयं योगमातिष्ठोत्तिष्ठ भारत
  en: >-
    Therefore, with the sword of knowledge, cut through this doubt of yours, born of ignorance and lodged in your heart. Take up yoga and arise, Bharata.
  hi: >-
    इसलिए हे भारत, अज्ञान से उपजे और हृदय में बैठे अपने इस संशय को ज्ञान की तलवार से काटकर योग में स्थित हो जाओ और उठ खड़े हो।
  words: |
    tasmāt | therefore | इसलिए
    ajñāna-sambhūtam | born of ignorance | अज्ञान से उपजे
    hṛt-stham | lodged in the heart | हृदय में बैठे
    jñāna-asinā | with the sword of knowledge | ज्ञान की तलवार से
    ātmanaḥ | your own | अपने
    chittvā | having cut through | काटकर
    enam | this | इस
    saṃśayam | doubt | संशय को
    yogam | yoga | योग में
    ātiṣṭha | take up | स्थित हो जाओ
    uttiṣṭha | arise | उठ खड़े हो
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
