- verse: 1
  speaker: Krishna
  lines:
    - अभयं सत्त्वसंशुद्धिर्ज्ञानयोगव्यवस्थितिः
    - दानं दमश्च यज्ञश्च स्वाध्यायस्तप आर्जवम्
  en: >-
    Fearlessness, purity of heart, steadiness in knowledge and yoga, giving, self-restraint and sacrifice, study of scripture, austerity and uprightness.
  hi: >-
    निर्भयता, अंतःकरण की शुद्धि, ज्ञान और योग में दृढ़ स्थिति, दान, इंद्रिय-संयम, यज्ञ, स्वाध्याय, तप और सरलता।
  words: |
    abhayam | fearlessness | निर्भयता
    sattva-saṃśuddhiḥ | purity of heart | अंतःकरण की शुद्धि
    jñāna-yoga-vyavasthitiḥ | steadiness in knowledge and yoga | ज्ञान और योग में दृढ़ स्थिति
    dānam | giving | दान
    damaḥ | self-restraint | इंद्रिय-संयम
    ca | and | और
    yajñaḥ | sacrifice | यज्ञ
    ca | and | और
    svādhyāyaḥ | study of scripture | शास्त्रों का अध्ययन
    tapaḥ | austerity | तप
    ārjavam | uprightness | सरलता

- verse: 2
  speaker: Krishna
  lines:
    - अहिंसा सत्यमक्रोधस्त्यागः शान्तिरपैशुनम्
    - दया भूतेष्वलोलुप्त्वं मार्दवं ह्रीरचापलम्
  en: >-
    Non-violence, truthfulness, freedom from anger, relinquishment, peace, not speaking ill of others, compassion for beings, freedom from craving, gentleness, modesty and freedom from restlessness.
  hi: >-
    अहिंसा, सत्य, क्रोध न करना, त्याग, शांति, चुगली न करना, प्राणियों पर दया, लालच न करना, कोमलता, लज्जा और चंचलता का अभाव।
  words: |
    ahiṃsā | non-violence | अहिंसा
    satyam | truthfulness | सत्य
    akrodhaḥ | freedom from anger | क्रोध न करना
    tyāgaḥ | relinquishment | त्याग
    śāntiḥ | peace | शांति
    apaiśunam | not speaking ill of others | चुगली न करना
    dayā | compassion | दया
    bhūteṣu | towards beings | प्राणियों पर
    aloluptvam | freedom from craving | लालच न करना
    mārdavam | gentleness | कोमलता
    hrīḥ | modesty | लज्जा
    acāpalam | freedom from restlessness | चंचलता का अभाव

- verse: 3
  speaker: Krishna
  lines:
    - तेजः क्षमा धृतिः शौचमद्रोहो नातिमानिता
    - भवन्ति सम्पदं दैवीमभिजातस्य भारत
  en: >-
    Vigour, forgiveness, resolve, purity, freedom from malice and from excessive pride: these belong to one born to the divine endowment, O Bharata.
  hi: >-
    तेज, क्षमा, धैर्य, पवित्रता, किसी से द्रोह न करना और अधिक अभिमान न रखना—हे भारत, ये दैवी संपदा लेकर जन्मे मनुष्य के लक्षण होते हैं।
  words: |
    tejaḥ | vigour | तेज
    kṣamā | forgiveness | क्षमा
    dhṛtiḥ | resolve | धैर्य
    śaucam | purity | पवित्रता
    adrohaḥ | freedom from malice | द्रोह न करना
    na | not | नहीं
    atimānitā | excessive pride | अधिक अभिमान
    bhavanti | are | होते हैं
    sampadam | to the endowment | संपदा को
    daivīm | divine | दैवी
    abhijātasya | of one born | लेकर जन्मे हुए के
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 4
  speaker: Krishna
  lines:
    - दम्भो दर्पोऽभिमानश्च क्रोधः पारुष्यमेव च
    - अज्ञानं चाभिजातस्य पार्थ सम्पदमासुरीम्
  en: >-
    Hypocrisy, arrogance and conceit, anger, harshness and ignorance belong to one born to the demonic endowment, O Partha.
  hi: >-
    हे पार्थ, दंभ, घमंड, अभिमान, क्रोध, कठोरता और अज्ञान—ये आसुरी संपदा लेकर जन्मे मनुष्य के लक्षण हैं।
  words: |
    dambhaḥ | hypocrisy | दंभ
    darpaḥ | arrogance | घमंड
    abhimānaḥ | conceit | अभिमान
    ca | and | और
    krodhaḥ | anger | क्रोध
    pāruṣyam | harshness | कठोरता
    eva | also | भी
    ca | and | और
    ajñānam | ignorance | अज्ञान
    ca | and | और
    abhijātasya | of one born | लेकर जन्मे हुए के
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sampadam | to the endowment | संपदा को
    āsurīm | demonic | आसुरी

- verse: 5
  speaker: Krishna
  lines:
    - दैवी सम्पद्विमोक्षाय निबन्धायासुरी मता
    - मा शुचः सम्पदं दैवीमभिजातोऽसि पाण्डव
  en: >-
    The divine endowment is held to lead to liberation, the demonic to bondage. Do not grieve, O Pandava: you were born to the divine endowment.
  hi: >-
    दैवी संपदा मोक्ष देने वाली और आसुरी संपदा बाँधने वाली मानी गई है। हे पांडव, शोक मत करो, तुम दैवी संपदा लेकर जन्मे हो।
  words: |
    daivī | the divine | दैवी
    sampad | endowment | संपदा
    vimokṣāya | for liberation | मोक्ष के लिए
    nibandhāya | for bondage | बंधन के लिए
    āsurī | the demonic | आसुरी
    matā | is held to be | मानी गई है
    mā | do not | मत
    śucaḥ | grieve | शोक करो
    sampadam | to the endowment | संपदा को
    daivīm | divine | दैवी
    abhijātaḥ | born | लेकर जन्मे
    asi | you are | हो
    pāṇḍava | O Pandava (Arjuna) | हे पांडव (अर्जुन)

- verse: 6
  speaker: Krishna
  lines:
    - द्वौ भूतसर्गौ लोकेऽस्मिन्दैव आसुर एव च
    - दैवो विस्तरशः प्रोक्त आसुरं पार्थ मे शृणु
  en: >-
    There are two kinds of created beings in this world, the divine and the demonic. The divine has been described at length. Now hear from me about the demonic, O Partha.
  hi: >-
    इस लोक में प्राणियों की सृष्टि दो प्रकार की है—दैवी और आसुरी। दैवी का वर्णन विस्तार से हो चुका है। हे पार्थ, अब आसुरी के विषय में मुझसे सुनो।
  words: |
    dvau | two | दो
    bhūta-sargau | creations of beings | प्राणियों की सृष्टियाँ
    loke | in the world | लोक में
    asmin | in this | इस
    daivaḥ | the divine | दैवी
    āsuraḥ | the demonic | आसुरी
    eva | also | भी
    ca | and | और
    daivaḥ | the divine | दैवी
    vistaraśaḥ | at length | विस्तार से
    proktaḥ | has been described | कही जा चुकी है
    āsuram | about the demonic | आसुरी को
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    me | from me | मुझसे
    śṛṇu | hear | सुनो

- verse: 7
  speaker: Krishna
  lines:
    - प्रवृत्तिं च निवृत्तिं च जना न विदुरासुराः
    - न शौचं नापि चाचारो न सत्यं तेषु विद्यते
  en: >-
    Demonic people do not know when to act and when to refrain. Neither purity, nor good conduct, nor truth is found in them.
  hi: >-
    आसुरी स्वभाव के लोग नहीं जानते कि किस काम में लगना चाहिए और किससे हटना चाहिए। उनमें न पवित्रता होती है, न सदाचार और न सत्य ही।
  words: |
    pravṛttim | engaging in action | कर्म में लगने को
    ca | both | और
    nivṛttim | refraining from action | कर्म से हटने को
    ca | and | तथा
    janāḥ | people | लोग
    na | not | नहीं
    viduḥ | know | जानते
    āsurāḥ | demonic | आसुरी स्वभाव के
    na | neither | न
    śaucam | purity | पवित्रता
    na | nor | न
    api | even | ही
    ca | and | और
    ācāraḥ | good conduct | सदाचार
    na | nor | न
    satyam | truth | सत्य
    teṣu | in them | उनमें
    vidyate | is found | होता है

- verse: 8
  speaker: Krishna
  lines:
    - असत्यमप्रतिष्ठं ते जगदाहुरनीश्वरम्
    - अपरस्परसम्भूतं किमन्यत्कामहैतुकम्
  en: >-
    They say, “The world has no truth, no foundation and no Lord. It arises from the union of one with another. Desire is its cause; what else could it be?”
  hi: >-
    वे कहते हैं, “जगत में न कोई सत्य है, न इसका कोई आधार है और न कोई ईश्वर। यह एक-दूसरे के संयोग से उत्पन्न हुआ है। कामना ही इसका कारण है, और क्या?”
  words: |
    asatyam | without truth | सत्य से रहित
    apratiṣṭham | without foundation | आधारहीन
    te | they | वे
    jagat | the world | जगत को
    āhuḥ | call | कहते हैं
    anīśvaram | without a Lord | ईश्वर से रहित
    aparaspara-sambhūtam | arisen from mutual union | एक-दूसरे के संयोग से उत्पन्न
    kim | what | क्या
    anyat | else | और
    kāma-haitukam | caused by desire | कामना जिसका कारण है

- verse: 9
  speaker: Krishna
  lines:
    - एतां दृष्टिमवष्टभ्य नष्टात्मानोऽल्पबुद्धयः
    - प्रभवन्त्युग्रकर्माणः क्षयाय जगतोऽहिताः
  en: >-
    Clinging to this view, these lost souls, small in understanding and cruel in their deeds, rise up as enemies of the world, to destroy it.
  hi: >-
    इस दृष्टि को अपनाकर ये लोग, जो अपना नाश कर चुके हैं, जिनकी बुद्धि थोड़ी और कर्म क्रूर हैं, जगत के शत्रु बनकर उसके विनाश के लिए उठ खड़े होते हैं।
  words: |
    etām | this | इस
    dṛṣṭim | view | दृष्टि को
    avaṣṭabhya | clinging to | पकड़कर
    naṣṭa-ātmānaḥ | lost souls | अपने को नष्ट कर चुके
    alpa-buddhayaḥ | small in understanding | थोड़ी बुद्धि वाले
    prabhavanti | rise up | उठ खड़े होते हैं
    ugra-karmāṇaḥ | cruel in their deeds | क्रूर कर्म करने वाले
    kṣayāya | for the destruction | विनाश के लिए
    jagataḥ | of the world | जगत के
    ahitāḥ | as enemies | शत्रु बनकर

- verse: 10
  speaker: Krishna
  lines:
    - काममाश्रित्य दुष्पूरं दम्भमानमदान्विताः
    - मोहाद्गृहीत्वासद्ग्राहान्प्रवर्तन्तेऽशुचिव्रताः
  en: >-
    Given over to insatiable desire, full of hypocrisy, pride and arrogance, they seize on false notions out of delusion and set to work with impure vows.
  hi: >-
    कभी पूरी न होने वाली कामना का आश्रय लेकर, दंभ, मान और मद से भरे ये लोग मोहवश मिथ्या धारणाएँ पकड़ लेते हैं और अपवित्र व्रत लेकर कर्म में लगते हैं।
  words: |
    kāmam | desire | कामना का
    āśritya | resorting to | आश्रय लेकर
    duṣpūram | insatiable | कभी पूरी न होने वाली
    dambha-māna-mada-anvitāḥ | full of hypocrisy, pride and arrogance | दंभ, मान और मद से भरे
    mohāt | out of delusion | मोह के कारण
    gṛhītvā | seizing on | पकड़कर
    asat-grāhān | false notions | मिथ्या धारणाओं को
    pravartante | they set to work | कर्म में लगते हैं
    aśuci-vratāḥ | with impure vows | अपवित्र व्रतों वाले

- verse: 11
  speaker: Krishna
  lines:
    - चिन्तामपरिमेयां च प्रलयान्तामुपाश्रिताः
    - कामोपभोगपरमा एतावदिति निश्चिताः
  en: >-
    They cling to measureless worry that ends only with death. The enjoyment of desires is their highest aim, and they are convinced that this is all there is.
  hi: >-
    वे ऐसी अपार चिंता में पड़े रहते हैं जो मृत्यु पर ही समाप्त होती है। कामनाओं के भोग को ही वे परम लक्ष्य मानते हैं और उनका निश्चय है कि बस इतना ही सब कुछ है।
  words: |
    cintām | worry | चिंता का
    aparimeyām | measureless | अपार
    ca | and | और
    pralaya-antām | ending only with death | मृत्यु तक रहने वाली
    upāśritāḥ | clinging to | आश्रय लिए हुए
    kāma-upabhoga-paramāḥ | holding enjoyment of desires highest | कामनाओं के भोग को सर्वोपरि मानने वाले
    etāvat | this is all | बस इतना ही है
    iti | thus | ऐसा
    niścitāḥ | convinced | निश्चय किए हुए

- verse: 12
  speaker: Krishna
  lines:
    - आशापाशशतैर्बद्धाः कामक्रोधपरायणाः
    - ईहन्ते कामभोगार्थमन्यायेनार्थसञ्चयान्
  en: >-
    Bound by hundreds of snares of hope, given up to desire and anger, they strive to heap up wealth by unjust means in order to indulge their desires.
  hi: >-
    आशा के सैकड़ों फंदों से बँधे और कामना तथा क्रोध में डूबे हुए वे अपनी कामनाओं के भोग के लिए अन्याय से धन बटोरने की चेष्टा करते हैं।
  words: |
    āśā-pāśa-śataiḥ | by hundreds of snares of hope | आशा के सैकड़ों फंदों से
    baddhāḥ | bound | बँधे हुए
    kāma-krodha-parāyaṇāḥ | given up to desire and anger | कामना और क्रोध में डूबे हुए
    īhante | they strive for | चेष्टा करते हैं
    kāma-bhoga-artham | for indulging their desires | कामनाओं के भोग के लिए
    anyāyena | by unjust means | अन्याय से
    artha-sañcayān | hoards of wealth | धन के संग्रह की

- verse: 13
  speaker: Krishna
  lines:
    - इदमद्य मया लब्धमिमं प्राप्स्ये मनोरथम्
    - इदमस्तीदमपि मे भविष्यति पुनर्धनम्
  en: >-
    “This I have gained today, and this wish I shall fulfil. This much is mine already, and this wealth too will be mine in time.”
  hi: >-
    “आज मैंने यह पा लिया, अब यह मनोरथ पूरा करूँगा। इतना धन मेरे पास है, और आगे यह धन भी मेरा हो जाएगा।”
  words: |
    idam | this | यह
    adya | today | आज
    mayā | by me | मेरे द्वारा
    labdham | has been gained | पा लिया गया
    imam | this | इस
    prāpsye | I shall attain | प्राप्त करूँगा
    manoratham | wish | मनोरथ को
    idam | this | यह
    asti | is | है
    idam | this | यह
    api | too | भी
    me | mine | मेरा
    bhaviṣyati | will be | हो जाएगा
    punaḥ | in time | आगे
    dhanam | wealth | धन

- verse: 14
  speaker: Krishna
  lines:
    - असौ मया हतः शत्रुर्हनिष्ये चापरानपि
    - ईश्वरोऽहमहं भोगी सिद्धोऽहं बलवान्सुखी
  en: >-
    “That enemy I have killed, and I shall kill the others too. I am the lord, I am the enjoyer, I am successful, strong and happy.”
  hi: >-
    “उस शत्रु को मैंने मार डाला, और दूसरों को भी मार डालूँगा। मैं ईश्वर हूँ, मैं भोग भोगने वाला हूँ, मैं सफल, बलवान और सुखी हूँ।”
  words: |
    asau | that | वह
    mayā | by me | मेरे द्वारा
    hataḥ | has been killed | मारा गया
    śatruḥ | enemy | शत्रु
    haniṣye | I shall kill | मार डालूँगा
    ca | and | और
    aparān | the others | दूसरों को
    api | too | भी
    īśvaraḥ | the lord | ईश्वर
    aham | I am | मैं हूँ
    aham | I am | मैं हूँ
    bhogī | the enjoyer | भोग भोगने वाला
    siddhaḥ | successful | सफल
    aham | I am | मैं हूँ
    balavān | strong | बलवान
    sukhī | happy | सुखी

- verse: 15
  speaker: Krishna
  lines:
    - आढ्योऽभिजनवानस्मि कोऽन्योऽस्ति सदृशो मया
    - यक्ष्ये दास्यामि मोदिष्य इत्यज्ञानविमोहिताः
  en: >-
    “I am rich and well born. Who else is my equal? I shall sacrifice, I shall give, I shall rejoice.” So they think, deluded by ignorance.
  hi: >-
    “मैं धनी और कुलीन हूँ। मेरे समान दूसरा कौन है? मैं यज्ञ करूँगा, दान दूँगा, आनंद मनाऊँगा।” इस प्रकार वे अज्ञान से मोहित रहते हैं।
  words: |
    āḍhyaḥ | rich | धनी
    abhijanavān | well born | कुलीन
    asmi | I am | हूँ
    kaḥ | who | कौन
    anyaḥ | else | दूसरा
    asti | is | है
    sadṛśaḥ | equal | समान
    mayā | to me | मेरे
    yakṣye | I shall sacrifice | यज्ञ करूँगा
    dāsyāmi | I shall give | दान दूँगा
    modiṣye | I shall rejoice | आनंद मनाऊँगा
    iti | thus | इस प्रकार
    ajñāna-vimohitāḥ | deluded by ignorance | अज्ञान से मोहित

- verse: 16
  speaker: Krishna
  lines:
    - अनेकचित्तविभ्रान्ता मोहजालसमावृताः
    - प्रसक्ताः कामभोगेषु पतन्ति नरकेऽशुचौ
  en: >-
    Their many thoughts lead them astray, and the net of delusion closes around them. Clinging to the enjoyment of their desires, they fall into a filthy hell.
  hi: >-
    अनेक विचारों में भटके हुए, मोह के जाल से घिरे हुए और कामनाओं के भोग में अत्यंत आसक्त वे अपवित्र नरक में गिरते हैं।
  words: |
    aneka-citta-vibhrāntāḥ | bewildered by many thoughts | अनेक विचारों में भटके हुए
    moha-jāla-samāvṛtāḥ | wrapped in delusion’s net | मोह के जाल से घिरे
    prasaktāḥ | addicted | अत्यंत आसक्त
    kāma-bhogeṣu | to the indulgence of desires | कामनाओं के भोगों में
    patanti | they fall | गिरते हैं
    narake | into hell | नरक में
    aśucau | foul | अपवित्र

- verse: 17
  speaker: Krishna
  lines:
    - आत्मसम्भाविताः स्तब्धा धनमानमदान्विताः
    - यजन्ते नामयज्ञैस्ते दम्भेनाविधिपूर्वकम्
  en: >-
    Self-important and stubborn, proud of their wealth and drunk on it, they offer sacrifices in name only, for show and without regard for the rules.
  hi: >-
    अपने को ही बड़ा मानने वाले, अकड़े हुए और धन के मान तथा मद से भरे वे लोग दिखावे के लिए, विधि के बिना, केवल नाम के यज्ञ करते हैं।
  words: |
    ātma-sambhāvitāḥ | self-important | अपने को बड़ा मानने वाले
    stabdhāḥ | stubborn | अकड़े हुए
    dhana-māna-mada-anvitāḥ | filled with wealth’s pride and intoxication | धन के मान और मद से भरे
    yajante | worship | यजन करते हैं
    nāma-yajñaiḥ | with sacrifices in name only | केवल नाम के यज्ञों से
    te | they | वे
    dambhena | for show | दिखावे से
    avidhi-pūrvakam | without regard for the rules | विधि के बिना

- verse: 18
  speaker: Krishna
  lines:
    - अहङ्कारं बलं दर्पं कामं क्रोधं च संश्रिताः
    - मामात्मपरदेहेषु प्रद्विषन्तोऽभ्यसूयकाः
  en: >-
    These fault-finders rely on ego, force, arrogance, desire and anger, and they hate me, present in their own bodies and in those of others.
  hi: >-
    अहंकार, बल, घमंड, कामना और क्रोध का आश्रय लेने वाले ये दोषदर्शी लोग अपने और दूसरों के शरीरों में स्थित मुझसे द्वेष करते हैं।
  words: |
    ahaṅkāram | to ego | अहंकार का
    balam | to force | बल का
    darpam | to arrogance | घमंड का
    kāmam | to desire | कामना का
    krodham | to anger | क्रोध का
    ca | and | और
    saṃśritāḥ | given over | आश्रय लिए हुए
    mām | me | मुझसे
    ātma-para-deheṣu | in their own and others’ bodies | अपने और दूसरों के शरीरों में
    pradviṣantaḥ | hating | द्वेष करते हुए
    abhyasūyakāḥ | fault-finders | दोष खोजने वाले लोग

- verse: 19
  speaker: Krishna
  lines:
    - तानहं द्विषतः क्रूरान्संसारेषु नराधमान्
    - क्षिपाम्यजस्रमशुभानासुरीष्वेव योनिषु
  en: >-
    These people, full of hate, cruel and evil, are the lowest of mankind. In the rounds of rebirth I cast them unceasingly into none but demonic wombs.
  hi: >-
    उन द्वेष करने वाले, क्रूर और अशुभ नराधमों को मैं संसार के चक्रों में निरंतर आसुरी योनियों में ही डालता हूँ।
  words: |
    tān | those | उन
    aham | I | मैं
    dviṣataḥ | who hate | द्वेष करने वालों को
    krūrān | the cruel | क्रूरों को
    saṃsāreṣu | in the rounds of rebirth | संसार के चक्रों में
    nara-adhamān | the lowest of mankind | अधम मनुष्यों को
    kṣipāmi | cast | डालता हूँ
    ajasram | unceasingly | निरंतर
    aśubhān | the evil | अशुभ लोगों को
    āsurīṣu | demonic | आसुरी
    eva | only | ही
    yoniṣu | into wombs | योनियों में

- verse: 20
  speaker: Krishna
  lines:
    - आसुरीं योनिमापन्ना मूढा जन्मनि जन्मनि
    - मामप्राप्यैव कौन्तेय ततो यान्त्यधमां गतिम्
  en: >-
    Entering a demonic womb in birth after birth, these deluded ones fail to reach me, O son of Kunti, and sink to a state lower still.
  hi: >-
    हे कुंतीपुत्र, जन्म-जन्म में आसुरी योनि को प्राप्त वे मूढ़ मुझे पाए बिना ही उससे भी नीची गति में चले जाते हैं।
  words: |
    āsurīm | demonic | आसुरी
    yonim | a womb | योनि को
    āpannāḥ | having entered | प्राप्त हुए
    mūḍhāḥ | the deluded | मूढ़ लोग
    janmani | in birth | जन्म में
    janmani | after birth | फिर जन्म में
    mām | me | मुझे
    aprāpya | without reaching | पाए बिना
    eva | at all | ही
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    tataḥ | than that | उससे भी
    yānti | go | जाते हैं
    adhamām | lower | नीची
    gatim | to the state | गति को

- verse: 21
  speaker: Krishna
  lines:
    - त्रिविधं नरकस्येदं द्वारं नाशनमात्मनः
    - कामः क्रोधस्तथा लोभस्तस्मादेतत्त्रयं त्यजेत्
  en: >-
    This is the threefold gate of hell, which brings one to ruin: desire, anger and greed. Therefore one should give up these three.
  hi: >-
    कामना, क्रोध और लोभ—यह नरक का तीन प्रकार का द्वार है, जो मनुष्य का नाश कर देता है। इसलिए इन तीनों को त्याग देना चाहिए।
  words: |
    tri-vidham | threefold | तीन प्रकार का
    narakasya | of hell | नरक का
    idam | this | यह
    dvāram | gate | द्वार
    nāśanam | the ruin | नाश करने वाला
    ātmanaḥ | of oneself | स्वयं का
    kāmaḥ | desire | कामना
    krodhaḥ | anger | क्रोध
    tathā | and | तथा
    lobhaḥ | greed | लोभ
    tasmāt | therefore | इसलिए
    etat | these | इन
    trayam | three | तीनों को
    tyajet | one should give up | त्याग देना चाहिए

- verse: 22
  speaker: Krishna
  lines:
    - एतैर्विमुक्तः कौन्तेय तमोद्वारैस्त्रिभिर्नरः
    - आचरत्यात्मनः श्रेयस्ततो याति परां गतिम्
  en: >-
    A person freed from these three gates of darkness, O son of Kunti, does what is truly good for himself, and so reaches the highest goal.
  hi: >-
    हे कुंतीपुत्र, अंधकार के इन तीन द्वारों से मुक्त हुआ मनुष्य वही करता है जिसमें उसका कल्याण है, और इससे परम गति पाता है।
  words: |
    etaiḥ | from these | इन
    vimuktaḥ | freed | मुक्त हुआ
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    tamaḥ-dvāraiḥ | from the gates of darkness | अंधकार के द्वारों से
    tribhiḥ | three | तीन
    naraḥ | a person | मनुष्य
    ācarati | practises | आचरण करता है
    ātmanaḥ | his own | अपने
    śreyaḥ | true good | कल्याण का
    tataḥ | thereby | उससे
    yāti | reaches | प्राप्त होता है
    parām | the highest | परम
    gatim | goal | गति को

- verse: 23
  speaker: Krishna
  lines:
    - यः शास्त्रविधिमुत्सृज्य वर्तते कामकारतः
    - न स सिद्धिमवाप्नोति न सुखं न परां गतिम्
  en: >-
    Whoever casts aside the rule of scripture and acts as desire prompts him attains neither perfection, nor happiness, nor the highest goal.
  hi: >-
    जो शास्त्र की विधि को छोड़कर मनमाना आचरण करता है, वह न सिद्धि पाता है, न सुख और न परम गति।
  words: |
    yaḥ | who | जो
    śāstra-vidhim | the rule of scripture | शास्त्र की विधि को
    utsṛjya | casting aside | छोड़कर
    vartate | acts | आचरण करता है
    kāma-kārataḥ | as desire prompts | मनमाने ढंग से
    na | not | न
    saḥ | he | वह
    siddhim | perfection | सिद्धि को
    avāpnoti | attains | पाता है
    na | nor | न
    sukham | happiness | सुख को
    na | nor | न
    parām | the highest | परम
    gatim | goal | गति को

- verse: 24
  speaker: Krishna
  lines:
    - तस्माच्छास्त्रं प्रमाणं ते कार्याकार्यव्यवस्थितौ
    - ज्ञात्वा शास्त्रविधानोक्तं कर्म कर्तुमिहार्हसि
  en: >-
    Therefore scripture is your authority in deciding what should and should not be done. Knowing what its rules declare, you should do your work in this world.
  hi: >-
    इसलिए क्या करना चाहिए और क्या नहीं, इसके निर्णय में तुम्हारे लिए शास्त्र प्रमाण है। शास्त्र के विधान में जो कहा गया है, उसे जानकर तुम्हें इस लोक में कर्म करना चाहिए।
  words: |
    tasmāt | therefore | इसलिए
    śāstram | scripture | शास्त्र
    pramāṇam | is the authority | प्रमाण है
    te | for you | तुम्हारे लिए
    kārya-akārya-vyavasthitau | in deciding what to do or avoid | कर्तव्य और अकर्तव्य के निर्णय में
    jñātvā | knowing | जानकर
    śāstra-vidhāna-uktam | what scripture’s rules declare | शास्त्र के विधान में कहे हुए को
    karma | action | कर्म
    kartum | to perform | करना
    iha | in this world | इस लोक में
    arhasi | you ought | तुम्हें चाहिए
