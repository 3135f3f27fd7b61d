- verse: 1
  speaker: Krishna
  lines:
    - भूय एव महाबाहो शृणु मे परमं वचः
    - यत्तेऽहं प्रीयमाणाय वक्ष्यामि हितकाम्यया
  en: >-
    Once again, mighty-armed one, hear my highest word. You take delight in it, and I will speak it to you because I wish for your good.
  hi: >-
    हे महाबाहु, एक बार फिर मेरा परम वचन सुनो। तुम इससे प्रसन्न होते हो, और मैं तुम्हारे हित की इच्छा से इसे तुमसे कहूँगा।
  words: |
    bhūyaḥ | again | फिर
    eva | indeed | ही
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    śṛṇu | hear | सुनो
    me | my | मेरा
    paramam | highest | परम
    vacaḥ | word | वचन
    yat | which | जिसे
    te | to you | तुमसे
    aham | I | मैं
    prīyamāṇāya | to one who takes delight | प्रसन्न होने वाले से
    vakṣyāmi | will speak | कहूँगा
    hita-kāmyayā | from wishing your good | हित की इच्छा से

- verse: 2
  speaker: Krishna
  lines:
    - न मे विदुः सुरगणाः प्रभवं न महर्षयः
    - अहमादिर्हि देवानां महर्षीणां च सर्वशः
  en: >-
    Neither the hosts of gods nor the great seers know my origin, for I am in every way the source of the gods and of the great seers.
  hi: >-
    मेरी उत्पत्ति को न देवगण जानते हैं, न महर्षि, क्योंकि मैं सब प्रकार से देवताओं और महर्षियों का आदिकारण हूँ।
  words: |
    na | neither | न
    me | my | मेरी
    viduḥ | know | जानते हैं
    sura-gaṇāḥ | the hosts of gods | देवगण
    prabhavam | origin | उत्पत्ति को
    na | nor | न
    mahā-ṛṣayaḥ | the great seers | महर्षि
    aham | I | मैं
    ādiḥ | the source | आदिकारण
    hi | for | क्योंकि
    devānām | of the gods | देवताओं का
    mahā-ṛṣīṇām | of the great seers | महर्षियों का
    ca | and | और
    sarvaśaḥ | in every way | सब प्रकार से

- verse: 3
  speaker: Krishna
  lines:
    - यो मामजमनादिं च वेत्ति लोकमहेश्वरम्
    - असम्मूढः स मर्त्येषु सर्वपापैः प्रमुच्यते
  en: >-
    Whoever knows me as unborn and without beginning, the great Lord of the worlds, is undeluded among mortals and is freed from all sins.
  hi: >-
    जो मुझे अजन्मा, अनादि और लोकों का महान ईश्वर जानता है, वह मनुष्यों में मोहरहित है और सब पापों से मुक्त हो जाता है।
  words: |
    yaḥ | whoever | जो
    mām | me | मुझे
    ajam | as unborn | अजन्मा
    anādim | without beginning | अनादि
    ca | and | और
    vetti | knows | जानता है
    loka-mahā-īśvaram | the great Lord of the worlds | लोकों का महान ईश्वर
    asammūḍhaḥ | undeluded | मोहरहित
    saḥ | he | वह
    martyeṣu | among mortals | मनुष्यों में
    sarva-pāpaiḥ | from all sins | सब पापों से
    pramucyate | is freed | मुक्त हो जाता है

- verse: 4
  speaker: Krishna
  lines:
    - बुद्धिर्ज्ञानमसम्मोहः क्षमा सत्यं दमः शमः
    - सुखं दुःखं भवोऽभावो भयं चाभयमेव च
  en: >-
    There is understanding, knowledge and freedom from delusion; forgiveness, truthfulness, restraint of the senses and calm of mind; pleasure and pain, arising and passing away, fear and also fearlessness.
  hi: >-
    बुद्धि है, ज्ञान है, मोह से मुक्ति है; क्षमा है, सत्य है, इंद्रियों का संयम और मन की शांति है; सुख और दुःख, उत्पत्ति और विनाश, भय और अभय भी हैं।
  words: |
    buddhiḥ | understanding | बुद्धि
    jñānam | knowledge | ज्ञान
    asammohaḥ | freedom from delusion | मोह का न होना
    kṣamā | forgiveness | क्षमा
    satyam | truthfulness | सत्य
    damaḥ | restraint of the senses | इंद्रियों का संयम
    śamaḥ | calm of mind | मन की शांति
    sukham | pleasure | सुख
    duḥkham | pain | दुःख
    bhavaḥ | arising | उत्पत्ति
    abhāvaḥ | passing away | विनाश
    bhayam | fear | भय
    ca | and | और
    abhayam | fearlessness | अभय
    eva | also | भी
    ca | and | तथा

- verse: 5
  speaker: Krishna
  lines:
    - अहिंसा समता तुष्टिस्तपो दानं यशोऽयशः
    - भवन्ति भावा भूतानां मत्त एव पृथग्विधाः
  en: >-
    Non-violence, evenness of mind, contentment, austerity, giving, fame and disgrace: these various states of beings arise from me alone.
  hi: >-
    अहिंसा, समता, संतोष, तप, दान, यश और अपयश, प्राणियों के ये भिन्न-भिन्न भाव मुझसे ही उत्पन्न होते हैं।
  words: |
    ahiṃsā | non-violence | अहिंसा
    samatā | evenness of mind | समता
    tuṣṭiḥ | contentment | संतोष
    tapaḥ | austerity | तप
    dānam | giving | दान
    yaśaḥ | fame | यश
    ayaśaḥ | disgrace | अपयश
    bhavanti | arise | उत्पन्न होते हैं
    bhāvāḥ | states | भाव
    bhūtānām | of beings | प्राणियों के
    mattaḥ | from me | मुझसे
    eva | alone | ही
    pṛthak-vidhāḥ | of various kinds | भिन्न-भिन्न प्रकार के

- verse: 6
  speaker: Krishna
  lines:
    - महर्षयः सप्त पूर्वे चत्वारो मनवस्तथा
    - मद्भावा मानसा जाता येषां लोक इमाः प्रजाः
  en: >-
    The seven great seers of old, and also the four Manus, share in my being and were born of my mind. These creatures in the world are their offspring.
  hi: >-
    पूर्वकाल के सात महर्षि तथा चार मनु मेरे भाव वाले हैं और मेरे मन से उत्पन्न हुए हैं। संसार में ये प्रजाएँ उन्हीं की संतान हैं।
  words: |
    mahā-ṛṣayaḥ | the great seers | महर्षि
    sapta | seven | सात
    pūrve | of old | पूर्वकाल के
    catvāraḥ | four | चार
    manavaḥ | the Manus | मनु
    tathā | and also | तथा
    mat-bhāvāḥ | sharing in my being | मेरे भाव वाले
    mānasāḥ | of the mind | मन से
    jātāḥ | were born | उत्पन्न हुए
    yeṣām | whose | जिनकी
    loke | in the world | संसार में
    imāḥ | these | ये
    prajāḥ | creatures, offspring | प्रजाएँ

- verse: 7
  speaker: Krishna
  lines:
    - एतां विभूतिं योगं च मम यो वेत्ति तत्त्वतः
    - सोऽविकम्पेन योगेन युज्यते नात्र संशयः
  en: >-
    Whoever truly knows this glory and yoga of mine is joined with unshakeable yoga. Of this there is no doubt.
  hi: >-
    जो मेरी इस विभूति और योग को तत्त्व से जानता है, वह अविचल योग से युक्त हो जाता है। इसमें संशय नहीं है।
  words: |
    etām | this | इस
    vibhūtim | glory | विभूति को
    yogam | yoga | योग को
    ca | and | और
    mama | of mine | मेरी
    yaḥ | whoever | जो
    vetti | knows | जानता है
    tattvataḥ | truly | तत्त्व से
    saḥ | he | वह
    avikampena | with unshakeable | अविचल
    yogena | with yoga | योग से
    yujyate | is joined | युक्त हो जाता है
    na | no | नहीं
    atra | in this | इसमें
    saṃśayaḥ | doubt | संशय

- verse: 8
  speaker: Krishna
  lines:
    - अहं सर्वस्य प्रभवो मत्तः सर्वं प्रवर्तते
    - इति मत्वा भजन्ते मां बुधा भावसमन्विताः
  en: >-
    I am the origin of all; everything proceeds from me. Understanding this, the wise worship me, filled with love.
  hi: >-
    मैं सबका उद्गम हूँ और मुझसे ही सब कुछ चलता है। ऐसा समझकर बुद्धिमान लोग प्रेमभाव से भरकर मुझे भजते हैं।
  words: |
    aham | I | मैं
    sarvasya | of all | सबका
    prabhavaḥ | the origin | उद्गम
    mattaḥ | from me | मुझसे
    sarvam | everything | सब कुछ
    pravartate | proceeds | चलता है
    iti | thus | ऐसा
    matvā | understanding | समझकर
    bhajante | worship | भजते हैं
    mām | me | मुझे
    budhāḥ | the wise | बुद्धिमान लोग
    bhāva-samanvitāḥ | filled with love | प्रेमभाव से भरे हुए

- verse: 9
  speaker: Krishna
  lines:
    - मच्चित्ता मद्गतप्राणा बोधयन्तः परस्परम्
    - कथयन्तश्च मां नित्यं तुष्यन्ति च रमन्ति च
  en: >-
    With their thoughts on me and their lives given to me, helping one another to understand and always speaking of me, they are content and they rejoice.
  hi: >-
    उनका चित्त मुझमें लगा है और उनके प्राण मुझे अर्पित हैं। वे एक-दूसरे को बोध कराते और सदा मेरी चर्चा करते हुए संतुष्ट रहते हैं और आनंद पाते हैं।
  words: |
    mat-cittāḥ | with thoughts on me | मुझमें चित्त लगाए हुए
    mat-gata-prāṇāḥ | with lives given to me | मुझे प्राण अर्पित किए हुए
    bodhayantaḥ | helping to understand | बोध कराते हुए
    parasparam | one another | एक-दूसरे को
    kathayantaḥ | speaking of | चर्चा करते हुए
    ca | and | और
    mām | me | मेरी
    nityam | always | सदा
    tuṣyanti | they are content | संतुष्ट रहते हैं
    ca | and | और
    ramanti | they rejoice | आनंद पाते हैं
    ca | as well | भी

- verse: 10
  speaker: Krishna
  lines:
    - तेषां सततयुक्तानां भजतां प्रीतिपूर्वकम्
    - ददामि बुद्धियोगं तं येन मामुपयान्ति ते
  en: >-
    To those who are always steadfast in yoga and worship me with love, I give that yoga of understanding by which they come to me.
  hi: >-
    जो निरंतर योगयुक्त रहकर प्रेम से मुझे भजते हैं, उन्हें मैं वह बुद्धियोग देता हूँ जिससे वे मुझे प्राप्त कर लेते हैं।
  words: |
    teṣām | to those | उन्हें
    satata-yuktānām | to the ever steadfast | निरंतर योगयुक्त रहने वालों को
    bhajatām | to those who worship | भजने वालों को
    prīti-pūrvakam | with love | प्रेम से
    dadāmi | I give | मैं देता हूँ
    buddhi-yogam | yoga of understanding | बुद्धियोग
    tam | that | वह
    yena | by which | जिससे
    mām | to me | मुझे
    upayānti | come | प्राप्त करते हैं
    te | they | वे

- verse: 11
  speaker: Krishna
  lines:
    - तेषामेवानुकम्पार्थमहमज्ञानजं तमः
    - नाशयाम्यात्मभावस्थो ज्ञानदीपेन भास्वता
  en: >-
    Out of compassion for them, I dwell within their own being and dispel the darkness born of ignorance with the shining lamp of knowledge.
  hi: >-
    उन्हीं पर कृपा करने के लिए मैं उनके भीतर रहकर, अज्ञान से उपजे अंधकार को ज्ञान के जगमगाते दीपक से मिटा देता हूँ।
  words: |
    teṣām | for them | उन पर
    eva | indeed | ही
    anukampā-artham | out of compassion | कृपा करने के लिए
    aham | I | मैं
    ajñāna-jam | born of ignorance | अज्ञान से उत्पन्न
    tamaḥ | the darkness | अंधकार को
    nāśayāmi | dispel | मिटा देता हूँ
    ātma-bhāva-sthaḥ | dwelling within their own being | अंतःकरण में स्थित
    jñāna-dīpena | with the lamp of knowledge | ज्ञान के दीपक से
    bhāsvatā | shining | प्रकाशमय

- verse: 12
  speaker: Arjuna
  lines:
    - परं ब्रह्म परं धाम पवित्रं परमं भवान्
    - पुरुषं शाश्वतं दिव्यमादिदेवमजं विभुम्
  en: >-
    You are the supreme Brahman, the supreme abode, the supreme purifier. You are called the eternal, divine Person, the first God, unborn and all-pervading.
  hi: >-
    आप परम ब्रह्म, परम धाम और परम पवित्र हैं। आपको शाश्वत दिव्य पुरुष, आदिदेव, अजन्मा और सर्वव्यापी कहा जाता है।
  words: |
    param | the supreme | परम
    brahma | Brahman | ब्रह्म
    param | the supreme | परम
    dhāma | abode | धाम
    pavitram | purifier | पवित्र
    paramam | the supreme | परम
    bhavān | you | आप
    puruṣam | the Person | पुरुष
    śāśvatam | eternal | शाश्वत
    divyam | divine | दिव्य
    ādi-devam | the first God | आदिदेव
    ajam | unborn | अजन्मा
    vibhum | all-pervading | सर्वव्यापी

- verse: 13
  speaker: Arjuna
  lines:
    - आहुस्त्वामृषयः सर्वे देवर्षिर्नारदस्तथा
    - असितो देवलो व्यासः स्वयं चैव ब्रवीषि मे
  en: >-
    All the seers say this of you, as do the divine seer Narada, and Asita, Devala and Vyasa. And you yourself tell me so.
  hi: >-
    सब ऋषि, देवर्षि नारद तथा असित, देवल और व्यास आपको ऐसा कहते हैं, और आप स्वयं भी मुझसे यही कहते हैं।
  words: |
    āhuḥ | call | कहते हैं
    tvām | you | आपको
    ṛṣayaḥ | the seers | ऋषि
    sarve | all | सब
    deva-ṛṣiḥ | the divine seer | देवर्षि
    nāradaḥ | Narada | नारद
    tathā | and also | तथा
    asitaḥ | Asita | असित
    devalaḥ | Devala | देवल
    vyāsaḥ | Vyasa | व्यास
    svayam | yourself | स्वयं
    ca | and | और
    eva | indeed | भी
    bravīṣi | you tell | आप कहते हैं
    me | to me | मुझसे

- verse: 14
  speaker: Arjuna
  lines:
    - सर्वमेतदृतं मन्ये यन्मां वदसि केशव
    - न हि ते भगवन्व्यक्तिं विदुर्देवा न दानवाः
  en: >-
    I hold all this that you tell me to be true, Keshava. For neither the gods nor the demons know your manifestation, blessed Lord.
  hi: >-
    हे केशव, आप मुझसे जो कहते हैं, यह सब मैं सत्य मानता हूँ। क्योंकि हे भगवन्, आपके प्रकट होने को न देवता जानते हैं, न दानव।
  words: |
    sarvam | all | सब
    etat | this | यह
    ṛtam | true | सत्य
    manye | I hold | मैं मानता हूँ
    yat | which | जो
    mām | to me | मुझसे
    vadasi | you tell | आप कहते हैं
    keśava | O Keshava (Krishna) | हे केशव (कृष्ण)
    na | neither | न
    hi | for | क्योंकि
    te | your | आपके
    bhagavan | O blessed Lord | हे भगवन्
    vyaktim | manifestation | प्रकट होने को
    viduḥ | know | जानते हैं
    devāḥ | the gods | देवता
    na | nor | न
    dānavāḥ | the demons | दानव

- verse: 15
  speaker: Arjuna
  lines:
    - स्वयमेवात्मनात्मानं वेत्थ त्वं पुरुषोत्तम
    - भूतभावन भूतेश देवदेव जगत्पते
  en: >-
    You alone know yourself through yourself, Supreme Person, creator of beings, Lord of beings, God of gods, master of the world.
  hi: >-
    हे पुरुषोत्तम, हे प्राणियों को उत्पन्न करने वाले, हे प्राणियों के ईश्वर, हे देवों के देव, हे जगत के स्वामी, आप स्वयं ही अपने द्वारा अपने को जानते हैं।
  words: |
    svayam | yourself | स्वयं
    eva | alone | ही
    ātmanā | through yourself | अपने द्वारा
    ātmānam | yourself | अपने को
    vettha | know | जानते हैं
    tvam | you | आप
    puruṣa-uttama | O Supreme Person (Krishna) | हे पुरुषोत्तम (कृष्ण)
    bhūta-bhāvana | O creator of beings | हे प्राणियों के रचयिता
    bhūta-īśa | O Lord of beings | हे प्राणियों के ईश्वर
    deva-deva | O God of gods | हे देवों के देव
    jagat-pate | O master of the world | हे जगत के स्वामी

- verse: 16
  speaker: Arjuna
  lines:
    - वक्तुमर्हस्यशेषेण दिव्या ह्यात्मविभूतयः
    - याभिर्विभूतिभिर्लोकानिमांस्त्वं व्याप्य तिष्ठसि
  en: >-
    Please tell me of your divine glories, leaving nothing out: the glories by which you pervade these worlds and abide in them.
  hi: >-
    अपनी जिन दिव्य विभूतियों से आप इन लोकों को व्याप्त करके स्थित हैं, उन्हें पूरी तरह बताने की कृपा करें।
  words: |
    vaktum | to tell | बताने की
    arhasi | be pleased | कृपा करें
    aśeṣeṇa | leaving nothing out | पूरी तरह
    divyāḥ | divine | दिव्य
    hi | indeed | सचमुच
    ātma-vibhūtayaḥ | your own glories | आपकी अपनी विभूतियाँ
    yābhiḥ | by which | जिन
    vibhūtibhiḥ | by glories | विभूतियों से
    lokān | worlds | लोकों को
    imān | these | इन
    tvam | you | आप
    vyāpya | pervading | व्याप्त करके
    tiṣṭhasi | abide | स्थित हैं

- verse: 17
  speaker: Arjuna
  lines:
    - कथं विद्यामहं योगिंस्त्वां सदा परिचिन्तयन्
    - केषु केषु च भावेषु चिन्त्योऽसि भगवन्मया
  en: >-
    How may I know you, Yogi, as I reflect on you always? And in which of the many forms of being should I think of you, blessed Lord?
  hi: >-
    हे योगी, सदा आपका चिंतन करते हुए मैं आपको कैसे जानूँ? और हे भगवन्, किन-किन रूपों में मुझे आपका चिंतन करना चाहिए?
  words: |
    katham | how | कैसे
    vidyām | may know | जानूँ
    aham | I | मैं
    yogin | O Yogi (Krishna) | हे योगी (कृष्ण)
    tvām | you | आपको
    sadā | always | सदा
    paricintayan | reflecting | चिंतन करते हुए
    keṣu | in which | किन
    keṣu | and in which | किन
    ca | and | और
    bhāveṣu | in forms of being | रूपों में
    cintyaḥ | to be thought of | चिंतन करने योग्य
    asi | you are | आप हैं
    bhagavan | O blessed Lord | हे भगवन्
    mayā | by me | मेरे द्वारा

- verse: 18
  speaker: Arjuna
  lines:
    - विस्तरेणात्मनो योगं विभूतिं च जनार्दन
    - भूयः कथय तृप्तिर्हि शृण्वतो नास्ति मेऽमृतम्
  en: >-
    Tell me again in detail of your yoga and your glory, Janardana, for I can never have enough of hearing this nectar.
  hi: >-
    हे जनार्दन, अपने योग और विभूति को फिर विस्तार से कहिए, क्योंकि यह अमृत सुनते हुए मुझे तृप्ति नहीं होती।
  words: |
    vistareṇa | in detail | विस्तार से
    ātmanaḥ | your own | अपने
    yogam | yoga | योग को
    vibhūtim | glory | विभूति को
    ca | and | और
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)
    bhūyaḥ | again | फिर
    kathaya | tell | कहिए
    tṛptiḥ | having enough | तृप्ति
    hi | for | क्योंकि
    śṛṇvataḥ | while hearing | सुनते हुए
    na | not | नहीं
    asti | there is | होती है
    me | for me | मुझे
    amṛtam | the nectar | अमृत को

- verse: 19
  speaker: Krishna
  lines:
    - हन्त ते कथयिष्यामि दिव्या ह्यात्मविभूतयः
    - प्राधान्यतः कुरुश्रेष्ठ नास्त्यन्तो विस्तरस्य मे
  en: >-
    Very well, I will tell you of my divine glories, but only the chief ones, best of the Kurus, for my extent has no end.
  hi: >-
    अच्छा, हे कुरुश्रेष्ठ, मैं तुम्हें अपनी दिव्य विभूतियों में से मुख्य-मुख्य बताऊँगा, क्योंकि मेरे विस्तार का अंत नहीं है।
  words: |
    hanta | very well | अच्छा
    te | to you | तुम्हें
    kathayiṣyāmi | I will tell | मैं बताऊँगा
    divyāḥ | divine | दिव्य
    hi | for | क्योंकि
    ātma-vibhūtayaḥ | my own glories | अपनी विभूतियाँ
    prādhānyataḥ | keeping to the chief ones | मुख्य रूप से
    kuru-śreṣṭha | O best of Kurus (Arjuna) | हे कुरुश्रेष्ठ (अर्जुन)
    na | not | नहीं
    asti | there is | है
    antaḥ | an end | अंत
    vistarasya | of the extent | विस्तार का
    me | my | मेरे

- verse: 20
  speaker: Krishna
  lines:
    - अहमात्मा गुडाकेश सर्वभूताशयस्थितः
    - अहमादिश्च मध्यं च भूतानामन्त एव च
  en: >-
    I am the Self, Gudakesha, dwelling in the heart of every being. I am the beginning of beings, their middle and also their end.
  hi: >-
    हे गुडाकेश, मैं सब प्राणियों के हृदय में स्थित आत्मा हूँ। प्राणियों का आदि, मध्य और अंत भी मैं ही हूँ।
  words: |
    aham | I | मैं
    ātmā | the Self | आत्मा
    guḍākeśa | O Gudakesha (Arjuna) | हे गुडाकेश (अर्जुन)
    sarva-bhūta-āśaya-sthitaḥ | dwelling in every being’s heart | सब प्राणियों के हृदय में स्थित
    aham | I | मैं
    ādiḥ | the beginning | आदि
    ca | and | और
    madhyam | the middle | मध्य
    ca | and | और
    bhūtānām | of beings | प्राणियों का
    antaḥ | the end | अंत
    eva | indeed | ही
    ca | also | भी

- verse: 21
  speaker: Krishna
  lines:
    - आदित्यानामहं विष्णुर्ज्योतिषां रविरंशुमान्
    - मरीचिर्मरुतामस्मि नक्षत्राणामहं शशी
  en: >-
    Among the Adityas I am Vishnu; among lights, the radiant sun. Among the Maruts I am Marichi; among the stars I am the moon.
  hi: >-
    आदित्यों में मैं विष्णु हूँ, ज्योतियों में किरणें बिखेरता सूर्य हूँ, मरुतों में मरीचि हूँ और नक्षत्रों में चंद्रमा हूँ।
  words: |
    ādityānām | among the Adityas (Aditi’s sons) | आदित्यों में
    aham | I | मैं
    viṣṇuḥ | Vishnu | विष्णु
    jyotiṣām | among lights | ज्योतियों में
    raviḥ | the sun | सूर्य
    aṃśumān | radiant | किरणों वाला
    marīciḥ | Marichi | मरीचि
    marutām | among the Maruts (wind gods) | मरुतों (वायु देवताओं) में
    asmi | I am | हूँ
    nakṣatrāṇām | among the stars | नक्षत्रों में
    aham | I | मैं
    śaśī | the moon | चंद्रमा

- verse: 22
  speaker: Krishna
  lines:
    - वेदानां सामवेदोऽस्मि देवानामस्मि वासवः
    - इन्द्रियाणां मनश्चास्मि भूतानामस्मि चेतना
  en: >-
    Among the Vedas I am the Sama Veda; among the gods I am Indra. Among the senses I am the mind, and in beings I am consciousness.
  hi: >-
    मैं वेदों में सामवेद हूँ, देवताओं में इंद्र हूँ, इंद्रियों में मन हूँ और प्राणियों में चेतना हूँ।
  words: |
    vedānām | among the Vedas | वेदों में
    sāma-vedaḥ | the Sama Veda | सामवेद
    asmi | I am | हूँ
    devānām | among the gods | देवताओं में
    asmi | I am | हूँ
    vāsavaḥ | Vasava (Indra) | वासव (इंद्र)
    indriyāṇām | among the senses | इंद्रियों में
    manaḥ | the mind | मन
    ca | and | और
    asmi | I am | हूँ
    bhūtānām | of beings | प्राणियों की
    asmi | I am | हूँ
    cetanā | the consciousness | चेतना

- verse: 23
  speaker: Krishna
  lines:
    - रुद्राणां शङ्करश्चास्मि वित्तेशो यक्षरक्षसाम्
    - वसूनां पावकश्चास्मि मेरुः शिखरिणामहम्
  en: >-
    Among the Rudras I am Shankara; among yakshas and rakshasas, Kubera, the lord of wealth. Among the Vasus I am fire, and among mountain peaks I am Meru.
  hi: >-
    रुद्रों में मैं शंकर हूँ, यक्षों और राक्षसों में धनपति कुबेर हूँ, वसुओं में अग्नि हूँ और पर्वतों में मेरु हूँ।
  words: |
    rudrāṇām | among the Rudras | रुद्रों में
    śaṅkaraḥ | Shankara (Shiva) | शंकर
    ca | and | और
    asmi | I am | हूँ
    vitta-īśaḥ | the lord of wealth (Kubera) | धन का स्वामी (कुबेर)
    yakṣa-rakṣasām | among yakshas and rakshasas | यक्षों और राक्षसों में
    vasūnām | among the Vasus | वसुओं में
    pāvakaḥ | fire | अग्नि
    ca | and | और
    asmi | I am | हूँ
    meruḥ | Meru | मेरु
    śikhariṇām | among mountain peaks | शिखर वाले पर्वतों में
    aham | I | मैं

- verse: 24
  speaker: Krishna
  lines:
    - पुरोधसां च मुख्यं मां विद्धि पार्थ बृहस्पतिम्
    - सेनानीनामहं स्कन्दः सरसामस्मि सागरः
  en: >-
    And among household priests, Partha, know me as their chief, Brihaspati. Among commanders I am Skanda; among bodies of water I am the ocean.
  hi: >-
    और हे पार्थ, मुझे पुरोहितों में उनका प्रमुख बृहस्पति जानो। मैं सेनापतियों में स्कंद और जलाशयों में सागर हूँ।
  words: |
    purodhasām | among household priests | पुरोहितों में
    ca | and | और
    mukhyam | the chief | प्रमुख
    mām | me | मुझे
    viddhi | know | जानो
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    bṛhaspatim | as Brihaspati | बृहस्पति
    senānīnām | among commanders | सेनापतियों में
    aham | I | मैं
    skandaḥ | Skanda (Kartikeya) | स्कंद (कार्तिकेय)
    sarasām | among bodies of water | जलाशयों में
    asmi | I am | हूँ
    sāgaraḥ | the ocean | सागर

- verse: 25
  speaker: Krishna
  lines:
    - महर्षीणां भृगुरहं गिरामस्म्येकमक्षरम्
    - यज्ञानां जपयज्ञोऽस्मि स्थावराणां हिमालयः
  en: >-
    Among the great seers I am Bhrigu; among words I am the one syllable, Om. Among sacrifices I am the sacrifice of repeated prayer; among things that do not move, the Himalaya.
  hi: >-
    महर्षियों में मैं भृगु हूँ, शब्दों में एकाक्षर ओंकार हूँ, यज्ञों में जपयज्ञ हूँ और अचल वस्तुओं में हिमालय हूँ।
  words: |
    mahā-ṛṣīṇām | among the great seers | महर्षियों में
    bhṛguḥ | Bhrigu | भृगु
    aham | I | मैं
    girām | among words | शब्दों में
    asmi | I am | हूँ
    ekam | the one | एक
    akṣaram | syllable (Om) | अक्षर (ओंकार)
    yajñānām | among sacrifices | यज्ञों में
    japa-yajñaḥ | the sacrifice of repeated prayer | जपयज्ञ
    asmi | I am | हूँ
    sthāvarāṇām | among unmoving things | अचल वस्तुओं में
    himālayaḥ | the Himalaya | हिमालय

- verse: 26
  speaker: Krishna
  lines:
    - अश्वत्थः सर्ववृक्षाणां देवर्षीणां च नारदः
    - गन्धर्वाणां चित्ररथः सिद्धानां कपिलो मुनिः
  en: >-
    Among all trees I am the ashvattha, and among the divine seers, Narada; among the gandharvas, Chitraratha; among the perfected, the sage Kapila.
  hi: >-
    मैं सब वृक्षों में पीपल, देवर्षियों में नारद, गंधर्वों में चित्ररथ और सिद्धों में कपिल मुनि हूँ।
  words: |
    aśvatthaḥ | the ashvattha (sacred fig) | पीपल
    sarva-vṛkṣāṇām | among all trees | सब वृक्षों में
    deva-ṛṣīṇām | among the divine seers | देवर्षियों में
    ca | and | और
    nāradaḥ | Narada | नारद
    gandharvāṇām | among the gandharvas (heavenly musicians) | गंधर्वों में
    citrarathaḥ | Chitraratha | चित्ररथ
    siddhānām | among the perfected | सिद्धों में
    kapilaḥ | Kapila | कपिल
    muniḥ | the sage | मुनि

- verse: 27
  speaker: Krishna
  lines:
    - उच्चैःश्रवसमश्वानां विद्धि माममृतोद्भवम्
    - ऐरावतं गजेन्द्राणां नराणां च नराधिपम्
  en: >-
    Among horses know me as Uchchaihshravas, who arose with the nectar; among lordly elephants, as Airavata; and among men, as the king.
  hi: >-
    मुझे घोड़ों में अमृत के साथ प्रकट हुआ उच्चैःश्रवा, गजराजों में ऐरावत और मनुष्यों में राजा समझो।
  words: |
    uccaiḥśravasam | as Uchchaihshravas (Indra’s horse) | उच्चैःश्रवा (इंद्र का घोड़ा)
    aśvānām | among horses | घोड़ों में
    viddhi | know | जानो
    mām | me | मुझे
    amṛta-udbhavam | arisen with the nectar | अमृत के साथ उत्पन्न
    airāvatam | as Airavata (Indra’s elephant) | ऐरावत (इंद्र का हाथी)
    gaja-indrāṇām | among lordly elephants | गजराजों में
    narāṇām | among men | मनुष्यों में
    ca | and | और
    nara-adhipam | as the king | राजा

- verse: 28
  speaker: Krishna
  lines:
    - आयुधानामहं वज्रं धेनूनामस्मि कामधुक्
    - प्रजनश्चास्मि कन्दर्पः सर्पाणामस्मि वासुकिः
  en: >-
    Among weapons I am the thunderbolt; among cows I am the cow that grants wishes. I am Kandarpa, who brings about offspring, and among snakes I am Vasuki.
  hi: >-
    शस्त्रों में मैं वज्र हूँ, गायों में कामधेनु हूँ। संतान उत्पन्न कराने वाला कामदेव मैं हूँ, और सर्पों में मैं वासुकि हूँ।
  words: |
    āyudhānām | among weapons | शस्त्रों में
    aham | I | मैं
    vajram | the thunderbolt | वज्र
    dhenūnām | among cows | गायों में
    asmi | I am | हूँ
    kāma-dhuk | the cow that grants wishes | कामधेनु
    prajanaḥ | who brings about offspring | संतान उत्पन्न कराने वाला
    ca | and | और
    asmi | I am | हूँ
    kandarpaḥ | Kandarpa (the god of love) | कामदेव
    sarpāṇām | among snakes | सर्पों में
    asmi | I am | हूँ
    vāsukiḥ | Vasuki | वासुकि

- verse: 29
  speaker: Krishna
  lines:
    - अनन्तश्चास्मि नागानां वरुणो यादसामहम्
    - पितॄणामर्यमा चास्मि यमः संयमतामहम्
  en: >-
    Among the nagas I am Ananta; among those who live in the waters I am Varuna. Among the ancestors I am Aryaman, and among those who restrain I am Yama.
  hi: >-
    मैं नागों में अनंत और जल में रहने वालों में वरुण हूँ। मैं पितरों में अर्यमा और नियंत्रण करने वालों में यम हूँ।
  words: |
    anantaḥ | Ananta (Shesha) | अनंत (शेषनाग)
    ca | and | और
    asmi | I am | हूँ
    nāgānām | among the nagas (divine serpents) | नागों में
    varuṇaḥ | Varuna | वरुण
    yādasām | among water dwellers | जल में रहने वालों में
    aham | I | मैं
    pitṝṇām | among the ancestors | पितरों में
    aryamā | Aryaman | अर्यमा
    ca | and | और
    asmi | I am | हूँ
    yamaḥ | Yama | यम
    saṃyamatām | among those who restrain | नियंत्रण करने वालों में
    aham | I | मैं

- verse: 30
  speaker: Krishna
  lines:
    - प्रह्लादश्चास्मि दैत्यानां कालः कलयतामहम्
    - मृगाणां च मृगेन्द्रोऽहं वैनतेयश्च पक्षिणाम्
  en: >-
    Among the daityas I am Prahlada; among those who reckon I am time. Among beasts I am the lion, their king, and among birds, Garuda, the son of Vinata.
  hi: >-
    मैं दैत्यों में प्रह्लाद और गणना करने वालों में काल हूँ। मैं पशुओं में उनका राजा सिंह और पक्षियों में विनता का पुत्र गरुड़ हूँ।
  words: |
    prahlādaḥ | Prahlada | प्रह्लाद
    ca | and | और
    asmi | I am | हूँ
    daityānām | among the daityas (Diti’s descendants) | दैत्यों में
    kālaḥ | time | काल
    kalayatām | among those who reckon | गणना करने वालों में
    aham | I | मैं
    mṛgāṇām | among beasts | पशुओं में
    ca | and | और
    mṛga-indraḥ | the king of beasts (lion) | पशुओं का राजा (सिंह)
    aham | I | मैं
    vainateyaḥ | the son of Vinata (Garuda) | विनता का पुत्र (गरुड़)
    ca | and | और
    pakṣiṇām | among birds | पक्षियों में

- verse: 31
  speaker: Krishna
  lines:
    - पवनः पवतामस्मि रामः शस्त्रभृतामहम्
    - झषाणां मकरश्चास्मि स्रोतसामस्मि जाह्नवी
  en: >-
    Among purifiers I am the wind; among those who bear weapons I am Rama. Among fish I am the makara, and among rivers I am the Ganga.
  hi: >-
    मैं पवित्र करने वालों में वायु और शस्त्रधारियों में राम हूँ। मैं मछलियों में मकर और नदियों में गंगा हूँ।
  words: |
    pavanaḥ | the wind | वायु
    pavatām | among purifiers | पवित्र करने वालों में
    asmi | I am | हूँ
    rāmaḥ | Rama | राम
    śastra-bhṛtām | among those who bear weapons | शस्त्रधारियों में
    aham | I | मैं
    jhaṣāṇām | among fish | मछलियों में
    makaraḥ | the makara (great sea creature) | मकर (मगर)
    ca | and | और
    asmi | I am | हूँ
    srotasām | among rivers | नदियों में
    asmi | I am | हूँ
    jāhnavī | Jahnu’s daughter (the Ganga) | जाह्नवी (गंगा)

- verse: 32
  speaker: Krishna
  lines:
    - सर्गाणामादिरन्तश्च मध्यं चैवाहमर्जुन
    - अध्यात्मविद्या विद्यानां वादः प्रवदतामहम्
  en: >-
    Of all creations I am the beginning, the end and also the middle, Arjuna. Among kinds of learning I am the knowledge of the inner Self; of those who debate I am the reasoning that seeks truth.
  hi: >-
    हे अर्जुन, सृष्टियों का आदि, अंत और मध्य भी मैं ही हूँ। मैं विद्याओं में अध्यात्मविद्या हूँ और शास्त्रार्थ करने वालों का वह वाद हूँ जो सत्य को खोजता है।
  words: |
    sargāṇām | of creations | सृष्टियों का
    ādiḥ | the beginning | आदि
    antaḥ | the end | अंत
    ca | and | और
    madhyam | the middle | मध्य
    ca | also | भी
    eva | indeed | ही
    aham | I | मैं
    arjuna | O Arjuna | हे अर्जुन
    adhyātma-vidyā | knowledge of the inner Self | अध्यात्मविद्या
    vidyānām | among kinds of learning | विद्याओं में
    vādaḥ | the reasoning that seeks truth | सत्य खोजने वाला वाद
    pravadatām | of those who debate | शास्त्रार्थ करने वालों का
    aham | I | मैं

- verse: 33
  speaker: Krishna
  lines:
    - अक्षराणामकारोऽस्मि द्वन्द्वः सामासिकस्य च
    - अहमेवाक्षयः कालो धाताहं विश्वतोमुखः
  en: >-
    Among letters I am the letter A, and among compound words, the one that joins equals. I alone am unending time; I am the sustainer who faces every direction.
  hi: >-
    मैं अक्षरों में अकार और समासों में द्वंद्व समास हूँ। मैं ही अक्षय काल हूँ, और सब ओर मुख वाला, सबको धारण करने वाला भी मैं हूँ।
  words: |
    akṣarāṇām | among letters | अक्षरों में
    a-kāraḥ | the letter A | अकार
    asmi | I am | हूँ
    dvandvaḥ | the compound that joins equals | द्वंद्व समास
    sāmāsikasya | among compound words | समासों में
    ca | and | और
    aham | I | मैं
    eva | alone | ही
    akṣayaḥ | unending | अक्षय
    kālaḥ | time | काल
    dhātā | the sustainer | धारण करने वाला
    aham | I | मैं
    viśvataḥ-mukhaḥ | facing every direction | सब ओर मुख वाला

- verse: 34
  speaker: Krishna
  lines:
    - मृत्युः सर्वहरश्चाहमुद्भवश्च भविष्यताम्
    - कीर्तिः श्रीर्वाक्च नारीणां स्मृतिर्मेधा धृतिः क्षमा
  en: >-
    I am death, which carries all away, and the origin of all that is yet to be. Among the feminine I am fame, fortune, speech, memory, intelligence, steadfastness and forgiveness.
  hi: >-
    मैं सब कुछ हर लेने वाली मृत्यु और आगे होने वालों का उद्गम हूँ। नारियों में मैं कीर्ति, श्री, वाणी, स्मृति, मेधा, धृति और क्षमा हूँ।
  words: |
    mṛtyuḥ | death | मृत्यु
    sarva-haraḥ | carrying all away | सब कुछ हर लेने वाली
    ca | and | और
    aham | I | मैं
    udbhavaḥ | the origin | उद्गम
    ca | and | और
    bhaviṣyatām | of those yet to be | आगे होने वालों का
    kīrtiḥ | fame | कीर्ति
    śrīḥ | fortune | श्री (समृद्धि)
    vāk | speech | वाणी
    ca | and | और
    nārīṇām | among the feminine | नारियों में
    smṛtiḥ | memory | स्मृति
    medhā | intelligence | मेधा
    dhṛtiḥ | steadfastness | धृति (धैर्य)
    kṣamā | forgiveness | क्षमा

- verse: 35
  speaker: Krishna
  lines:
    - बृहत्साम तथा साम्नां गायत्री छन्दसामहम्
    - मासानां मार्गशीर्षोऽहमृतूनां कुसुमाकरः
  en: >-
    Likewise, among the Sama chants I am the Brihat Sama; among metres I am the Gayatri. Among months I am Margashirsha; among seasons, the spring, rich in flowers.
  hi: >-
    तथा मैं सामगानों में बृहत्साम और छंदों में गायत्री हूँ। मैं महीनों में मार्गशीर्ष और ऋतुओं में फूलों से भरा वसंत हूँ।
  words: |
    bṛhat-sāma | the Brihat Sama (great chant) | बृहत्साम
    tathā | likewise | तथा
    sāmnām | among the Sama chants | सामगानों में
    gāyatrī | the Gayatri | गायत्री
    chandasām | among metres | छंदों में
    aham | I | मैं
    māsānām | among months | महीनों में
    mārgaśīrṣaḥ | Margashirsha (November to December) | मार्गशीर्ष (अगहन)
    aham | I | मैं
    ṛtūnām | among seasons | ऋतुओं में
    kusuma-ākaraḥ | spring, rich in flowers | फूलों से भरा वसंत

- verse: 36
  speaker: Krishna
  lines:
    - द्यूतं छलयतामस्मि तेजस्तेजस्विनामहम्
    - जयोऽस्मि व्यवसायोऽस्मि सत्त्वं सत्त्ववतामहम्
  en: >-
    Of those who deceive I am the game of dice; I am the brilliance of the brilliant. I am victory, I am resolve, I am the goodness of the good.
  hi: >-
    मैं छल करने वालों का जुआ और तेजस्वियों का तेज हूँ। मैं विजय हूँ, मैं निश्चय हूँ और मैं सात्त्विक लोगों का सत्त्वगुण हूँ।
  words: |
    dyūtam | the game of dice | जुआ
    chalayatām | of those who deceive | छल करने वालों का
    asmi | I am | हूँ
    tejaḥ | the brilliance | तेज
    tejasvinām | of the brilliant | तेजस्वियों का
    aham | I | मैं
    jayaḥ | victory | विजय
    asmi | I am | हूँ
    vyavasāyaḥ | resolve | निश्चय
    asmi | I am | हूँ
    sattvam | the goodness (sattva) | सत्त्वगुण
    sattvavatām | of the good | सात्त्विक लोगों का
    aham | I | मैं

- verse: 37
  speaker: Krishna
  lines:
    - वृष्णीनां वासुदेवोऽस्मि पाण्डवानां धनञ्जयः
    - मुनीनामप्यहं व्यासः कवीनामुशना कविः
  en: >-
    Among the Vrishnis I am Vasudeva; among the Pandavas, Dhananjaya. Among sages, too, I am Vyasa; among poets, the poet Ushanas.
  hi: >-
    मैं वृष्णिवंशियों में वासुदेव और पांडवों में धनंजय हूँ। मुनियों में भी मैं व्यास और कवियों में उशना कवि हूँ।
  words: |
    vṛṣṇīnām | among the Vrishnis | वृष्णिवंशियों में
    vāsudevaḥ | Vasudeva (Krishna) | वासुदेव (कृष्ण)
    asmi | I am | हूँ
    pāṇḍavānām | among the Pandavas | पांडवों में
    dhanañjayaḥ | Dhananjaya (Arjuna) | धनंजय (अर्जुन)
    munīnām | among sages | मुनियों में
    api | too | भी
    aham | I | मैं
    vyāsaḥ | Vyasa | व्यास
    kavīnām | among poets | कवियों में
    uśanā | Ushanas (Shukra) | उशना (शुक्राचार्य)
    kaviḥ | the poet | कवि

- verse: 38
  speaker: Krishna
  lines:
    - दण्डो दमयतामस्मि नीतिरस्मि जिगीषताम्
    - मौनं चैवास्मि गुह्यानां ज्ञानं ज्ञानवतामहम्
  en: >-
    Of those who subdue I am the rod; of those who seek victory I am wise policy. Of secrets I am the silence, and I am the knowledge of those who know.
  hi: >-
    मैं दमन करने वालों का दंड और विजय चाहने वालों की नीति हूँ। रहस्यों का मौन और ज्ञानियों का ज्ञान भी मैं ही हूँ।
  words: |
    daṇḍaḥ | the rod | दंड
    damayatām | of those who subdue | दमन करने वालों का
    asmi | I am | हूँ
    nītiḥ | wise policy | नीति
    asmi | I am | हूँ
    jigīṣatām | of those who seek victory | विजय चाहने वालों की
    maunam | the silence | मौन
    ca | and | और
    eva | indeed | ही
    asmi | I am | हूँ
    guhyānām | of secrets | रहस्यों का
    jñānam | the knowledge | ज्ञान
    jñānavatām | of those who know | ज्ञानियों का
    aham | I | मैं

- verse: 39
  speaker: Krishna
  lines:
    - यच्चापि सर्वभूतानां बीजं तदहमर्जुन
    - न तदस्ति विना यत्स्यान्मया भूतं चराचरम्
  en: >-
    And whatever is the seed of all beings, I am that too, Arjuna. There is no being, moving or unmoving, that could exist without me.
  hi: >-
    और हे अर्जुन, सब प्राणियों का जो बीज है, वह भी मैं हूँ। ऐसा कोई चर या अचर प्राणी नहीं है, जो मेरे बिना हो सके।
  words: |
    yat | whatever | जो
    ca | and | और
    api | too | भी
    sarva-bhūtānām | of all beings | सब प्राणियों का
    bījam | the seed | बीज
    tat | that | वह
    aham | I | मैं
    arjuna | O Arjuna | हे अर्जुन
    na | not | नहीं
    tat | such | ऐसा
    asti | there is | है
    vinā | without | बिना
    yat | which | जो
    syāt | could exist | हो सके
    mayā | me | मेरे
    bhūtam | a being | प्राणी
    cara-acaram | moving or unmoving | चर या अचर

- verse: 40
  speaker: Krishna
  lines:
    - नान्तोऽस्ति मम दिव्यानां विभूतीनां परन्तप
    - एष तूद्देशतः प्रोक्तो विभूतेर्विस्तरो मया
  en: >-
    There is no end to my divine glories, scorcher of foes. I have told this much of my glory’s extent only by way of example.
  hi: >-
    हे परंतप, मेरी दिव्य विभूतियों का अंत नहीं है। विभूति का यह विस्तार तो मैंने उदाहरण के रूप में कहा है।
  words: |
    na | not | नहीं
    antaḥ | an end | अंत
    asti | there is | है
    mama | my | मेरी
    divyānām | of the divine | दिव्य
    vibhūtīnām | of glories | विभूतियों का
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)
    eṣaḥ | this | यह
    tu | but | तो
    uddeśataḥ | by way of example | उदाहरण के रूप में
    proktaḥ | has been told | कहा गया है
    vibhūteḥ | of glory | विभूति का
    vistaraḥ | extent | विस्तार
    mayā | by me | मेरे द्वारा

- verse: 41
  speaker: Krishna
  lines:
    - यद्यद्विभूतिमत्सत्त्वं श्रीमदूर्जितमेव वा
    - तत्तदेवावगच्छ त्वं मम तेजोंऽशसम्भवम्
  en: >-
    Whatever being has glory, beauty or power, understand that each one springs from a portion of my splendour.
  hi: >-
    जिस किसी वस्तु में विभूति, शोभा या शक्ति है, समझ लो कि वह मेरे ही तेज के एक अंश से उत्पन्न हुई है।
  words: |
    yat | whatever | जो
    yat | whichever | जो भी
    vibhūtimat | having glory | विभूति से युक्त
    sattvam | being | वस्तु
    śrīmat | having beauty | शोभा से युक्त
    ūrjitam | powerful | शक्ति से युक्त
    eva | indeed | ही
    vā | or | या
    tat | that | उस
    tat | each one | उस प्रत्येक को
    eva | surely | ही
    avagaccha | understand | समझो
    tvam | you | तुम
    mama | my | मेरे
    tejaḥ-aṃśa-sambhavam | sprung from a portion of splendour | तेज के अंश से उत्पन्न

- verse: 42
  speaker: Krishna
  lines:
    - अथवा बहुनैतेन किं ज्ञातेन तवार्जुन
    - विष्टभ्याहमिदं कृत्स्नमेकांशेन स्थितो जगत्
  en: >-
    But what need have you to know all this, Arjuna? I abide, upholding this whole world with a single portion of myself.
  hi: >-
    पर हे अर्जुन, इतना सब जानकर तुम्हें क्या करना है? मैं अपने एक ही अंश से इस सारे जगत को थामे हुए स्थित हूँ।
  words: |
    athavā | but then | अथवा
    bahunā | with so much | बहुत
    etena | with this | इस
    kim | what need | क्या प्रयोजन
    jñātena | with its being known | जानने से
    tava | for you | तुम्हें
    arjuna | O Arjuna | हे अर्जुन
    viṣṭabhya | upholding | धारण करके
    aham | I | मैं
    idam | this | इस
    kṛtsnam | whole | सारे
    eka-aṃśena | with a single portion | एक अंश से
    sthitaḥ | abide | स्थित हूँ
    jagat | world | जगत को
