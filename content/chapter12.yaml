- verse: 1
  speaker: Arjuna
  lines:
    - एवं सततयुक्ता ये भक्तास्त्वां पर्युपासते
    - ये चाप्यक्षरमव्यक्तं तेषां के योगवित्तमाः
  en: >-
    Some devotees, always steadfast in this way, worship you, and others worship the imperishable, the unmanifest. Which of them know yoga best?
  hi: >-
    जो भक्त इस प्रकार निरंतर योगयुक्त रहकर आपकी उपासना करते हैं, और जो अव्यक्त अक्षर की उपासना करते हैं, उनमें योग के श्रेष्ठ ज्ञाता कौन हैं?
  words: |
    evam | in this way | इस प्रकार
    satata-yuktāḥ | always steadfast | निरंतर योगयुक्त
    ye | who | जो
    bhaktāḥ | devotees | भक्त
    tvām | you | आपकी
    paryupāsate | worship | उपासना करते हैं
    ye | those who | जो
    ca | and | और
    api | also | भी
    akṣaram | the imperishable | अक्षर की
    avyaktam | the unmanifest | अव्यक्त
    teṣām | of them | उनमें
    ke | which | कौन
    yoga-vittamāḥ | the best knowers of yoga | योग के श्रेष्ठ ज्ञाता

- verse: 2
  speaker: Krishna
  lines:
    - मय्यावेश्य मनो ये मां नित्ययुक्ता उपासते
    - श्रद्धया परयोपेतास्ते मे युक्ततमा मताः
  en: >-
    Those who fix their minds on me and worship me, ever steadfast and filled with the highest faith, I consider the most steadfast in yoga.
  hi: >-
    जो मुझमें मन लगाकर, सदा योगयुक्त रहकर और परम श्रद्धा से भरकर मेरी उपासना करते हैं, उन्हें मैं सबसे श्रेष्ठ योगी मानता हूँ।
  words: |
    mayi | on me | मुझमें
    āveśya | having fixed | लगाकर
    manaḥ | the mind | मन को
    ye | those who | जो
    mām | me | मेरी
    nitya-yuktāḥ | ever steadfast | सदा योगयुक्त
    upāsate | worship | उपासना करते हैं
    śraddhayā | with faith | श्रद्धा से
    parayā | the highest | परम
    upetāḥ | filled | युक्त
    te | they | वे
    me | by me | मेरे द्वारा
    yuktatamāḥ | most steadfast in yoga | सबसे श्रेष्ठ योगी
    matāḥ | are considered | माने गए हैं

- verse: 3
  speaker: Krishna
  lines:
    - ये त्वक्षरमनिर्देश्यमव्यक्तं पर्युपासते
    - सर्वत्रगमचिन्त्यं च कूटस्थमचलं ध्रुवम्
  en: >-
    But there are those who worship the imperishable, which is beyond description, unmanifest, present everywhere and beyond thought, unchanging, unmoving and constant.
  hi: >-
    परंतु कुछ लोग उस अक्षर की उपासना करते हैं, जो वर्णन से परे, अव्यक्त, सर्वव्यापी, अचिंत्य, निर्विकार, अचल और नित्य है।
  words: |
    ye | those who | जो
    tu | but | परंतु
    akṣaram | the imperishable | अक्षर की
    anirdeśyam | beyond description | वर्णन से परे
    avyaktam | unmanifest | अव्यक्त
    paryupāsate | worship | उपासना करते हैं
    sarvatra-gam | present everywhere | सर्वव्यापी
    acintyam | beyond thought | अचिंत्य
    ca | and | और
    kūṭa-stham | unchanging | निर्विकार
    acalam | unmoving | अचल
    dhruvam | constant | नित्य

- verse: 4
  speaker: Krishna
  lines:
    - सन्नियम्येन्द्रियग्रामं सर्वत्र समबुद्धयः
    - ते प्राप्नुवन्ति मामेव सर्वभूतहिते रताः
  en: >-
    Holding all their senses in check, even-minded everywhere and delighting in the good of all beings, they reach none other than me.
  hi: >-
    वे सब इंद्रियों को भली-भाँति वश में करके, सर्वत्र समान बुद्धि रखते हुए और सब प्राणियों के हित में लगे रहकर मुझे ही प्राप्त करते हैं।
  words: |
    sanniyamya | holding fully in check | भली-भाँति वश में करके
    indriya-grāmam | all the senses | इंद्रियों के समूह को
    sarvatra | everywhere | सर्वत्र
    sama-buddhayaḥ | even-minded | समान बुद्धि वाले
    te | they | वे
    prāpnuvanti | reach | प्राप्त करते हैं
    mām | me | मुझे
    eva | none other than | ही
    sarva-bhūta-hite | in the good of all beings | सब प्राणियों के हित में
    ratāḥ | delighting | लगे हुए

- verse: 5
  speaker: Krishna
  lines:
    - क्लेशोऽधिकतरस्तेषामव्यक्तासक्तचेतसाम्
    - अव्यक्ता हि गतिर्दुःखं देहवद्भिरवाप्यते
  en: >-
    The hardship is greater for those whose minds are set on the unmanifest, for an unmanifest goal is hard for embodied beings to reach.
  hi: >-
    जिनका चित्त अव्यक्त में आसक्त है, उन्हें अधिक कष्ट होता है, क्योंकि देहधारियों को अव्यक्त गति कठिनाई से प्राप्त होती है।
  words: |
    kleśaḥ | the hardship | कष्ट
    adhikataraḥ | greater | अधिक
    teṣām | for those | उन्हें
    avyakta-āsakta-cetasām | whose minds are set on the unmanifest | अव्यक्त में आसक्त चित्त वालों को
    avyaktā | unmanifest | अव्यक्त
    hi | for | क्योंकि
    gatiḥ | the goal | गति
    duḥkham | with difficulty | कठिनाई से
    dehavadbhiḥ | by the embodied | देहधारियों द्वारा
    avāpyate | is reached | प्राप्त की जाती है

- verse: 6
  speaker: Krishna
  lines:
    - ये तु सर्वाणि कर्माणि मयि संन्यस्य मत्पराः
    - अनन्येनैव योगेन मां ध्यायन्त उपासते
  en: >-
    But there are those who give up all their actions to me, hold me as supreme, and worship me, meditating on me with a yoga that turns to nothing else.
  hi: >-
    परंतु कुछ लोग सब कर्म मुझे सौंपकर और मुझे परम मानकर, अनन्य योग से ही मेरा ध्यान करते हुए मेरी उपासना करते हैं।
  words: |
    ye | those who | जो
    tu | but | परंतु
    sarvāṇi | all | सब
    karmāṇi | actions | कर्मों को
    mayi | to me | मुझमें
    saṃnyasya | having given up | अर्पित करके
    mat-parāḥ | holding me as supreme | मुझे परम मानने वाले
    ananyena | turning to nothing else | अनन्य
    eva | only | ही
    yogena | with yoga | योग से
    mām | on me | मेरा
    dhyāyantaḥ | meditating | ध्यान करते हुए
    upāsate | worship | उपासना करते हैं

- verse: 7
  speaker: Krishna
  lines:
    - तेषामहं समुद्धर्ता मृत्युसंसारसागरात्
    - भवामि नचिरात्पार्थ मय्यावेशितचेतसाम्
  en: >-
    For those whose minds are fixed on me, Partha, I soon become the one who lifts them out of the ocean of death and rebirth.
  hi: >-
    हे पार्थ, जिनका चित्त मुझमें लगा है, उन्हें मैं मृत्यु और पुनर्जन्म के सागर से शीघ्र ही उबार लेता हूँ।
  words: |
    teṣām | for those | उनका
    aham | I | मैं
    samuddhartā | the one who lifts out | उद्धार करने वाला
    mṛtyu-saṃsāra-sāgarāt | from the ocean of death and rebirth | मृत्युरूप संसार-सागर से
    bhavāmi | become | बन जाता हूँ
    na-cirāt | soon | शीघ्र
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    mayi | on me | मुझमें
    āveśita-cetasām | whose minds are fixed | चित्त लगाने वालों का

- verse: 8
  speaker: Krishna
  lines:
    - मय्येव मन आधत्स्व मयि बुद्धिं निवेशय
    - निवसिष्यसि मय्येव अत ऊर्ध्वं न संशयः
  en: >-
    Set your mind on me alone; let your understanding settle in me. From then on you will live in me alone. There is no doubt of it.
  hi: >-
    मुझमें ही मन लगाओ और मुझमें बुद्धि को स्थिर करो। इसके बाद तुम मुझमें ही निवास करोगे, इसमें संशय नहीं है।
  words: |
    mayi | on me | मुझमें
    eva | alone | ही
    manaḥ | the mind | मन को
    ādhatsva | set | लगाओ
    mayi | in me | मुझमें
    buddhim | the understanding | बुद्धि को
    niveśaya | let settle | स्थिर करो
    nivasiṣyasi | you will live | तुम निवास करोगे
    mayi | in me | मुझमें
    eva | alone | ही
    ataḥ | from then | इसके
    ūrdhvam | onwards | बाद
    na | no | नहीं
    saṃśayaḥ | doubt | संशय

- verse: 9
  speaker: Krishna
  lines:
    - अथ चित्तं समाधातुं न शक्नोषि मयि स्थिरम्
    - अभ्यासयोगेन ततो मामिच्छाप्तुं धनञ्जय
  en: >-
    If you cannot hold your thought steadily on me, then seek to reach me through the yoga of practice, Dhananjaya.
  hi: >-
    हे धनंजय, यदि तुम चित्त को मुझमें स्थिर रूप से नहीं लगा सकते, तो अभ्यासयोग से मुझे पाने की इच्छा करो।
  words: |
    atha | if | यदि
    cittam | the thought | चित्त को
    samādhātum | to hold | लगाने में
    na | not | नहीं
    śaknoṣi | you are able | तुम समर्थ हो
    mayi | on me | मुझमें
    sthiram | steadily | स्थिर रूप से
    abhyāsa-yogena | through the yoga of practice | अभ्यासयोग से
    tataḥ | then | तो
    mām | me | मुझे
    iccha | seek | इच्छा करो
    āptum | to reach | पाने की
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)

- verse: 10
  speaker: Krishna
  lines:
    - अभ्यासेऽप्यसमर्थोऽसि मत्कर्मपरमो भव
    - मदर्थमपि कर्माणि कुर्वन्सिद्धिमवाप्स्यसि
  en: >-
    If even practice is beyond you, make working for me your highest aim. Even by acting for my sake you will reach perfection.
  hi: >-
    यदि तुम अभ्यास में भी असमर्थ हो, तो मेरे लिए कर्म करने में तत्पर हो जाओ। मेरे लिए कर्म करते हुए भी तुम सिद्धि पा लोगे।
  words: |
    abhyāse | in practice | अभ्यास में
    api | even | भी
    asamarthaḥ | unable | असमर्थ
    asi | you are | तुम हो
    mat-karma-paramaḥ | intent on working for me | मेरे लिए कर्म में तत्पर
    bhava | be | हो जाओ
    mat-artham | for my sake | मेरे लिए
    api | even | भी
    karmāṇi | actions | कर्मों को
    kurvan | doing | करते हुए
    siddhim | perfection | सिद्धि को
    avāpsyasi | you will reach | पा लोगे

- verse: 11
  speaker: Krishna
  lines:
    - अथैतदप्यशक्तोऽसि कर्तुं मद्योगमाश्रितः
    - सर्वकर्मफलत्यागं ततः कुरु यतात्मवान्
  en: >-
    If you cannot do even this, then take refuge in my yoga and, with self-control, relinquish the fruit of all your actions.
  hi: >-
    यदि तुम यह भी करने में असमर्थ हो, तो मेरे योग का आश्रय लेकर और मन को वश में रखकर सब कर्मों के फल का त्याग करो।
  words: |
    atha | if | यदि
    etat | this | यह
    api | even | भी
    aśaktaḥ | unable | असमर्थ
    asi | you are | तुम हो
    kartum | to do | करने में
    mat-yogam | in my yoga | मेरे योग का
    āśritaḥ | taking refuge | आश्रय लिए हुए
    sarva-karma-phala-tyāgam | relinquishment of the fruit of all actions | सब कर्मों के फल का त्याग
    tataḥ | then | तो
    kuru | practise | करो
    yata-ātmavān | self-controlled | मन को वश में रखकर

- verse: 12
  speaker: Krishna
  lines:
    - श्रेयो हि ज्ञानमभ्यासाज्ज्ञानाद्ध्यानं विशिष्यते
    - ध्यानात्कर्मफलत्यागस्त्यागाच्छान्तिरनन्तरम्
  en: >-
    For knowledge is better than practice, and meditation surpasses knowledge. Better than meditation is relinquishing the fruit of action; from relinquishment, peace follows at once.
  hi: >-
    क्योंकि अभ्यास से ज्ञान श्रेष्ठ है, ज्ञान से ध्यान बढ़कर है और ध्यान से कर्मफल का त्याग। त्याग से तुरंत शांति मिलती है।
  words: |
    śreyaḥ | better | श्रेष्ठ
    hi | for | क्योंकि
    jñānam | knowledge | ज्ञान
    abhyāsāt | than practice | अभ्यास से
    jñānāt | than knowledge | ज्ञान से
    dhyānam | meditation | ध्यान
    viśiṣyate | is higher | बढ़कर है
    dhyānāt | than meditation | ध्यान से
    karma-phala-tyāgaḥ | relinquishing the fruit of action | कर्मफल का त्याग
    tyāgāt | from relinquishment | त्याग से
    śāntiḥ | peace | शांति
    anantaram | at once | तुरंत

- verse: 13
  speaker: Krishna
  lines:
    - अद्वेष्टा सर्वभूतानां मैत्रः करुण एव च
    - निर्ममो निरहङ्कारः समदुःखसुखः क्षमी
  en: >-
    Such a person hates no being, and is friendly and compassionate, free of possessiveness and ego, the same in pain and pleasure, and forgiving.
  hi: >-
    ऐसा मनुष्य किसी प्राणी से द्वेष नहीं करता और मित्रभाव तथा करुणा रखता है। वह ममता और अहंकार से रहित, दुःख और सुख में समान और क्षमाशील होता है।
  words: |
    adveṣṭā | one without hatred | द्वेष न करने वाला
    sarva-bhūtānām | for all beings | सब प्राणियों से
    maitraḥ | friendly | मित्रभाव वाला
    karuṇaḥ | compassionate | करुणा वाला
    eva | also | भी
    ca | and | और
    nirmamaḥ | free of possessiveness | ममता से रहित
    nirahaṅkāraḥ | free of ego | अहंकार से रहित
    sama-duḥkha-sukhaḥ | the same in pain and pleasure | दुःख और सुख में समान
    kṣamī | forgiving | क्षमाशील

- verse: 14
  speaker: Krishna
  lines:
    - सन्तुष्टः सततं योगी यतात्मा दृढनिश्चयः
    - मय्यर्पितमनोबुद्धिर्यो मद्भक्तः स मे प्रियः
  en: >-
    The yogi who is always content, self-controlled and firm in resolve, whose mind and understanding are offered to me: that devotee of mine is dear to me.
  hi: >-
    जो योगी सदा संतुष्ट है, मन को वश में रखता है, दृढ़ निश्चय वाला है और मन तथा बुद्धि मुझे अर्पित कर चुका है, मेरा वह भक्त मुझे प्रिय है।
  words: |
    santuṣṭaḥ | content | संतुष्ट
    satatam | always | सदा
    yogī | the yogi | योगी
    yata-ātmā | self-controlled | मन को वश में रखने वाला
    dṛḍha-niścayaḥ | firm in resolve | दृढ़ निश्चय वाला
    mayi | to me | मुझमें
    arpita-manaḥ-buddhiḥ | with mind and understanding offered | मन और बुद्धि अर्पित किए हुए
    yaḥ | who | जो
    mat-bhaktaḥ | my devotee | मेरा भक्त
    saḥ | he | वह
    me | to me | मुझे
    priyaḥ | dear | प्रिय

- verse: 15
  speaker: Krishna
  lines:
    - यस्मान्नोद्विजते लोको लोकान्नोद्विजते च यः
    - हर्षामर्षभयोद्वेगैर्मुक्तो यः स च मे प्रियः
  en: >-
    One who does not trouble the world and is not troubled by the world, who is free from elation, resentment, fear and anxiety, is also dear to me.
  hi: >-
    जिससे संसार उद्विग्न नहीं होता और जो संसार से उद्विग्न नहीं होता, जो हर्ष, रोष, भय और उद्वेग से मुक्त है, वह भी मुझे प्रिय है।
  words: |
    yasmāt | because of whom | जिससे
    na | not | नहीं
    udvijate | is troubled | उद्विग्न होता है
    lokaḥ | the world | संसार
    lokāt | by the world | संसार से
    na | not | नहीं
    udvijate | is troubled | उद्विग्न होता है
    ca | and | और
    yaḥ | who | जो
    harṣa-amarṣa-bhaya-udvegaiḥ | from elation, resentment, fear and anxiety | हर्ष, रोष, भय और उद्वेग से
    muktaḥ | free | मुक्त
    yaḥ | who | जो
    saḥ | he | वह
    ca | also | भी
    me | to me | मुझे
    priyaḥ | dear | प्रिय

- verse: 16
  speaker: Krishna
  lines:
    - अनपेक्षः शुचिर्दक्ष उदासीनो गतव्यथः
    - सर्वारम्भपरित्यागी यो मद्भक्तः स मे प्रियः
  en: >-
    One who expects nothing, who is pure, capable, impartial and free from distress, who relinquishes all undertakings: that devotee of mine is dear to me.
  hi: >-
    जो अपेक्षा से रहित, पवित्र, कुशल, तटस्थ और व्यथा से मुक्त है, और जिसने सब कार्यों का आरंभ त्याग दिया है, मेरा वह भक्त मुझे प्रिय है।
  words: |
    anapekṣaḥ | expecting nothing | अपेक्षा से रहित
    śuciḥ | pure | पवित्र
    dakṣaḥ | capable | कुशल
    udāsīnaḥ | impartial | तटस्थ
    gata-vyathaḥ | free from distress | व्यथा से मुक्त
    sarva-ārambha-parityāgī | relinquishing all undertakings | सब कार्यों के आरंभ का त्यागी
    yaḥ | who | जो
    mat-bhaktaḥ | my devotee | मेरा भक्त
    saḥ | he | वह
    me | to me | मुझे
    priyaḥ | dear | प्रिय

- verse: 17
  speaker: Krishna
  lines:
    - यो न हृष्यति न द्वेष्टि न शोचति न काङ्क्षति
    - शुभाशुभपरित्यागी भक्तिमान्यः स मे प्रियः
  en: >-
    One who neither exults nor hates, neither grieves nor craves, who relinquishes both good and bad and is full of devotion, is dear to me.
  hi: >-
    जो न हर्ष से फूलता है और न द्वेष रखता है, जिसे न शोक होता है और न कोई चाह, और जिसने शुभ-अशुभ दोनों को त्याग दिया है, ऐसा भक्तिमान मनुष्य मुझे प्रिय है।
  words: |
    yaḥ | who | जो
    na | neither | न
    hṛṣyati | exults | हर्षित होता है
    na | nor | न
    dveṣṭi | hates | द्वेष करता है
    na | neither | न
    śocati | grieves | शोक करता है
    na | nor | न
    kāṅkṣati | craves | कामना करता है
    śubha-aśubha-parityāgī | relinquishing good and bad | शुभ और अशुभ का त्यागी
    bhaktimān | full of devotion | भक्ति से युक्त
    yaḥ | who | जो
    saḥ | he | वह
    me | to me | मुझे
    priyaḥ | dear | प्रिय

- verse: 18
  speaker: Krishna
  lines:
    - समः शत्रौ च मित्रे च तथा मानापमानयोः
    - शीतोष्णसुखदुःखेषु समः सङ्गविवर्जितः
  en: >-
    Such a person is the same to foe and friend, and likewise in honour and dishonour, the same in cold and heat, pleasure and pain, and is free from attachment.
  hi: >-
    ऐसा मनुष्य शत्रु और मित्र के प्रति तथा मान और अपमान में समान रहता है। वह सर्दी-गर्मी और सुख-दुःख में एक-सा और आसक्ति से रहित होता है।
  words: |
    samaḥ | the same | समान
    śatrau | to a foe | शत्रु के प्रति
    ca | and | और
    mitre | to a friend | मित्र के प्रति
    ca | also | भी
    tathā | likewise | तथा
    māna-apamānayoḥ | in honour and dishonour | मान और अपमान में
    śīta-uṣṇa-sukha-duḥkheṣu | in cold, heat, pleasure and pain | सर्दी-गर्मी और सुख-दुःख में
    samaḥ | the same | समान
    saṅga-vivarjitaḥ | free from attachment | आसक्ति से रहित

- verse: 19
  speaker: Krishna
  lines:
    - तुल्यनिन्दास्तुतिर्मौनी सन्तुष्टो येन केनचित्
    - अनिकेतः स्थिरमतिर्भक्तिमान्मे प्रियो नरः
  en: >-
    One who takes blame and praise alike, who is silent, content with whatever comes, without a fixed home, steady in mind and full of devotion: that person is dear to me.
  hi: >-
    जिसके लिए निंदा और स्तुति बराबर हैं, जो मौन रहता है, जो कुछ मिले उसी से संतुष्ट है, जिसका कोई नियत घर नहीं और जिसकी बुद्धि स्थिर है, वह भक्तिमान मनुष्य मुझे प्रिय है।
  words: |
    tulya-nindā-stutiḥ | taking blame and praise alike | निंदा-स्तुति को बराबर मानने वाला
    maunī | silent | मौन रहने वाला
    santuṣṭaḥ | content | संतुष्ट
    yena | with whatever | जिस
    kenacit | with anything at all | किसी से भी
    aniketaḥ | without a fixed home | नियत घर से रहित
    sthira-matiḥ | steady in mind | स्थिर बुद्धि वाला
    bhaktimān | full of devotion | भक्तिमान
    me | to me | मुझे
    priyaḥ | dear | प्रिय
    naraḥ | the person | मनुष्य

- verse: 20
  speaker: Krishna
  lines:
    - ये तु धर्म्यामृतमिदं यथोक्तं पर्युपासते
    - श्रद्दधाना मत्परमा भक्तास्तेऽतीव मे प्रियाः
  en: >-
    But those devotees who give themselves to this nectar of dharma just as it has been told, full of faith and holding me as supreme, are exceedingly dear to me.
  hi: >-
    परंतु जो श्रद्धा रखते हुए और मुझे परम मानकर इस धर्ममय अमृत का, जैसा कहा गया है वैसा ही, सेवन करते हैं, वे भक्त मुझे अत्यंत प्रिय हैं।
  words: |
    ye | those who | जो
    tu | but | परंतु
    dharmya-amṛtam | nectar of dharma | धर्ममय अमृत का
    idam | this | इस
    yathā-uktam | as it has been told | जैसा कहा गया है
    paryupāsate | give themselves to | सेवन करते हैं
    śraddadhānāḥ | full of faith | श्रद्धा रखते हुए
    mat-paramāḥ | holding me as supreme | मुझे परम मानने वाले
    bhaktāḥ | devotees | भक्त
    te | those | वे
    atīva | exceedingly | अत्यंत
    me | to me | मुझे
    priyāḥ | dear | प्रिय
