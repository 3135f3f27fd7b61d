- verse: 1
  speaker: Arjuna
  lines:
    - ये शास्त्रविधिमुत्सृज्य यजन्ते श्रद्धयान्विताः
    - तेषां निष्ठा तु का कृष्ण सत्त्वमाहो रजस्तमः
  en: >-
    But those who set aside the rule of scripture, yet worship full of faith: where do they stand, O Krishna? In sattva, in rajas or in tamas?
  hi: >-
    हे कृष्ण, जो लोग शास्त्र की विधि छोड़कर भी श्रद्धा से युक्त होकर पूजन करते हैं, उनकी स्थिति कौन-सी है—सत्त्वगुण की, रजोगुण की या तमोगुण की?
  words: |
    ye | those who | जो
    śāstra-vidhim | the rule of scripture | शास्त्र की विधि को
    utsṛjya | setting aside | छोड़कर
    yajante | worship | पूजन करते हैं
    śraddhayā | with faith | श्रद्धा से
    anvitāḥ | filled | युक्त
    teṣām | their | उनकी
    niṣṭhā | standing | स्थिति
    tu | but | फिर
    kā | what is | कौन-सी है
    kṛṣṇa | O Krishna | हे कृष्ण
    sattvam | sattva | सत्त्वगुण
    āho | or | अथवा
    rajaḥ | rajas | रजोगुण
    tamaḥ | tamas | तमोगुण

- verse: 2
  speaker: Krishna
  lines:
    - त्रिविधा भवति श्रद्धा देहिनां सा स्वभावजा
    - सात्त्विकी राजसी चैव तामसी चेति तां शृणु
  en: >-
    The faith of the embodied, born of their own nature, is of three kinds: sattvic, rajasic and tamasic. Hear about it.
  hi: >-
    देहधारियों की स्वभाव से उत्पन्न वह श्रद्धा तीन प्रकार की होती है—सात्त्विक, राजस और तामस। उसके विषय में सुनो।
  words: |
    tri-vidhā | of three kinds | तीन प्रकार की
    bhavati | is | होती है
    śraddhā | faith | श्रद्धा
    dehinām | of the embodied | देहधारियों की
    sā | that | वह
    svabhāva-jā | born of their own nature | स्वभाव से उत्पन्न
    sāttvikī | sattvic | सात्त्विक
    rājasī | rajasic | राजस
    ca | and | और
    eva | also | भी
    tāmasī | tamasic | तामस
    ca | and | और
    iti | thus | इस प्रकार
    tām | about it | उसे
    śṛṇu | hear | सुनो

- verse: 3
  speaker: Krishna
  lines:
    - सत्त्वानुरूपा सर्वस्य श्रद्धा भवति भारत
    - श्रद्धामयोऽयं पुरुषो यो यच्छ्रद्धः स एव सः
  en: >-
    Everyone’s faith accords with his inner nature, O Bharata. A person is made of faith: whatever his faith is, that is what he is.
  hi: >-
    हे भारत, हर एक की श्रद्धा उसके अंतःकरण के अनुरूप होती है। यह मनुष्य श्रद्धा से ही बना है; जिसकी जैसी श्रद्धा है, वह वैसा ही है।
  words: |
    sattva-anurūpā | in accord with inner nature | अंतःकरण के अनुरूप
    sarvasya | of everyone | हर एक की
    śraddhā | the faith | श्रद्धा
    bhavati | is | होती है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    śraddhā-mayaḥ | made of faith | श्रद्धा से बना
    ayam | this | यह
    puruṣaḥ | person | मनुष्य
    yaḥ | who | जो
    yat-śraddhaḥ | has whatever faith | जैसी श्रद्धा वाला है
    saḥ | that | वह
    eva | indeed | ही
    saḥ | he is | वह है

- verse: 4
  speaker: Krishna
  lines:
    - यजन्ते सात्त्विका देवान्यक्षरक्षांसि राजसाः
    - प्रेतान्भूतगणांश्चान्ये यजन्ते तामसा जनाः
  en: >-
    Sattvic people worship the gods, and rajasic people worship yakshas and rakshasas. The others, tamasic people, worship the spirits of the dead and hosts of ghosts.
  hi: >-
    सात्त्विक लोग देवताओं को पूजते हैं और राजस लोग यक्षों तथा राक्षसों को। दूसरे, जो तामस लोग हैं, वे प्रेतों और भूतगणों को पूजते हैं।
  words: |
    yajante | worship | पूजते हैं
    sāttvikāḥ | the sattvic | सात्त्विक लोग
    devān | the gods | देवताओं को
    yakṣa-rakṣāṃsi | yakshas and rakshasas | यक्षों और राक्षसों को
    rājasāḥ | the rajasic | राजस लोग
    pretān | spirits of the dead | प्रेतों को
    bhūta-gaṇān | hosts of ghosts | भूतगणों को
    ca | and | और
    anye | the others | दूसरे
    yajante | worship | पूजते हैं
    tāmasāḥ | tamasic | तामस
    janāḥ | people | लोग

- verse: 5
  speaker: Krishna
  lines:
    - अशास्त्रविहितं घोरं तप्यन्ते ये तपो जनाः
    - दम्भाहङ्कारसंयुक्ताः कामरागबलान्विताः
  en: >-
    Some people practise fierce austerity that scripture does not prescribe. They are full of hypocrisy and ego, and driven by the force of desire and passion.
  hi: >-
    कुछ लोग ऐसा घोर तप करते हैं जिसका शास्त्र में विधान नहीं है। वे दंभ और अहंकार से भरे होते हैं और कामना तथा राग के बल से प्रेरित रहते हैं।
  words: |
    aśāstra-vihitam | not prescribed by scripture | शास्त्र के विधान से रहित
    ghoram | fierce | घोर
    tapyante | practise | तपते हैं
    ye | those who | जो
    tapaḥ | austerity | तप
    janāḥ | people | लोग
    dambha-ahaṅkāra-saṃyuktāḥ | full of hypocrisy and ego | दंभ और अहंकार से युक्त
    kāma-rāga-bala-anvitāḥ | driven by force of desire and passion | कामना और राग के बल से प्रेरित

- verse: 6
  speaker: Krishna
  lines:
    - कर्शयन्तः शरीरस्थं भूतग्राममचेतसः
    - मां चैवान्तःशरीरस्थं तान्विद्ध्यासुरनिश्चयान्
  en: >-
    Senselessly they torment the elements gathered in the body, and me as well, who dwell within the body. Know that their resolve is demonic.
  hi: >-
    वे अविवेकी लोग शरीर में स्थित पंचभूतों को और शरीर के भीतर रहने वाले मुझको भी कष्ट देते हैं। उन्हें तुम आसुरी निश्चय वाले जानो।
  words: |
    karśayantaḥ | tormenting | कष्ट देते हुए
    śarīra-stham | present in the body | शरीर में स्थित
    bhūta-grāmam | the group of elements | पंचभूतों के समूह को
    acetasaḥ | senseless | अविवेकी
    mām | me | मुझको
    ca | and | और
    eva | as well | भी
    antaḥ-śarīra-stham | dwelling within the body | शरीर के भीतर स्थित
    tān | them | उन्हें
    viddhi | know | जानो
    āsura-niścayān | to be of demonic resolve | आसुरी निश्चय वाले

- verse: 7
  speaker: Krishna
  lines:
    - आहारस्त्वपि सर्वस्य त्रिविधो भवति प्रियः
    - यज्ञस्तपस्तथा दानं तेषां भेदमिमं शृणु
  en: >-
    The food that each person likes is also of three kinds, and so are sacrifice, austerity and giving. Hear how they differ.
  hi: >-
    सबको प्रिय लगने वाला भोजन भी तीन प्रकार का होता है, और वैसे ही यज्ञ, तप तथा दान भी। उनका यह भेद सुनो।
  words: |
    āhāraḥ | food | भोजन
    tu | and | और
    api | also | भी
    sarvasya | to everyone | सबको
    tri-vidhaḥ | of three kinds | तीन प्रकार का
    bhavati | is | होता है
    priyaḥ | dear | प्रिय
    yajñaḥ | sacrifice | यज्ञ
    tapaḥ | austerity | तप
    tathā | likewise | वैसे ही
    dānam | giving | दान
    teṣām | among them | उनके
    bhedam | distinction | भेद को
    imam | this | इस
    śṛṇu | hear | सुनो

- verse: 8
  speaker: Krishna
  lines:
    - आयुःसत्त्वबलारोग्यसुखप्रीतिविवर्धनाः
    - रस्याः स्निग्धाः स्थिरा हृद्या आहाराः सात्त्विकप्रियाः
  en: >-
    Foods that increase life, vitality, strength, health, happiness and delight, and that are juicy, smooth, sustaining and agreeable, are dear to the sattvic.
  hi: >-
    आयु, जीवनशक्ति, बल, आरोग्य, सुख और प्रसन्नता बढ़ाने वाले, रसीले, चिकने, देर तक पोषण देने वाले और मन को भाने वाले आहार सात्त्विक लोगों को प्रिय होते हैं।
  words: |
    āyuḥ-sattva-bala-ārogya-sukha-prīti-vivardhanāḥ | increasing life, vitality, strength, health, happiness, delight | आयु, जीवनशक्ति, बल, आरोग्य, सुख, प्रसन्नता बढ़ानेवाले
    rasyāḥ | juicy | रसीले
    snigdhāḥ | smooth | चिकने
    sthirāḥ | sustaining | देर तक पोषण देने वाले
    hṛdyāḥ | agreeable | मन को भाने वाले
    āhārāḥ | foods | आहार
    sāttvika-priyāḥ | are dear to the sattvic | सात्त्विक लोगों को प्रिय

- verse: 9
  speaker: Krishna
  lines:
    - कट्वम्ललवणात्युष्णतीक्ष्णरूक्षविदाहिनः
    - आहारा राजसस्येष्टा दुःखशोकामयप्रदाः
  en: >-
    Foods that are bitter, sour, salty, very hot, pungent, dry and burning are liked by the rajasic. They bring pain, grief and sickness.
  hi: >-
    कड़वे, खट्टे, नमकीन, बहुत गरम, तीखे, रूखे और जलन पैदा करने वाले आहार राजस मनुष्य को अच्छे लगते हैं। वे दुःख, शोक और रोग देते हैं।
  words: |
    kaṭu-amla-lavaṇa-atyuṣṇa-tīkṣṇa-rūkṣa-vidāhinaḥ | bitter, sour, salty, overhot, pungent, dry, burning | कड़वे, खट्टे, नमकीन, अतिगरम, तीखे, रूखे, दाहकारी
    āhārāḥ | foods | आहार
    rājasasya | by the rajasic | राजस मनुष्य को
    iṣṭāḥ | are liked | अच्छे लगते हैं
    duḥkha-śoka-āmaya-pradāḥ | bringing pain, grief and sickness | दुःख, शोक और रोग देने वाले

- verse: 10
  speaker: Krishna
  lines:
    - यातयामं गतरसं पूति पर्युषितं च यत्
    - उच्छिष्टमपि चामेध्यं भोजनं तामसप्रियम्
  en: >-
    Food that has stood too long, that is tasteless, putrid and stale, that is left over by others and impure, is dear to the tamasic.
  hi: >-
    जो भोजन देर से रखा हुआ, रसहीन, दुर्गंधयुक्त और बासी है तथा जूठा और अपवित्र भी है, वह तामस लोगों को प्रिय होता है।
  words: |
    yāta-yāmam | left standing too long | देर से रखा हुआ
    gata-rasam | tasteless | रसहीन
    pūti | putrid | दुर्गंधयुक्त
    paryuṣitam | stale | बासी
    ca | and | और
    yat | which | जो
    ucchiṣṭam | left over by others | जूठा
    api | also | भी
    ca | and | और
    amedhyam | impure | अपवित्र
    bhojanam | food | भोजन
    tāmasa-priyam | is dear to the tamasic | तामस लोगों को प्रिय

- verse: 11
  speaker: Krishna
  lines:
    - अफलाकाङ्क्षिभिर्यज्ञो विधिदृष्टो य इज्यते
    - यष्टव्यमेवेति मनः समाधाय स सात्त्विकः
  en: >-
    A sacrifice is sattvic when it is offered according to the rules by those who seek no fruit, with the mind settled on the thought, “This simply ought to be offered.”
  hi: >-
    जिस यज्ञ को फल न चाहने वाले लोग विधि के अनुसार, मन को इस भाव में स्थिर करके करते हैं कि “यज्ञ करना ही चाहिए”, वह सात्त्विक है।
  words: |
    aphala-ākāṅkṣibhiḥ | by those seeking no fruit | फल न चाहने वालों द्वारा
    yajñaḥ | sacrifice | यज्ञ
    vidhi-dṛṣṭaḥ | sanctioned by the rules | विधि में बताया हुआ
    yaḥ | which | जो
    ijyate | is offered | किया जाता है
    yaṣṭavyam | it ought to be offered | यज्ञ करना कर्तव्य है
    eva | simply | ही
    iti | thinking thus | इस भाव से
    manaḥ | the mind | मन को
    samādhāya | having settled | स्थिर करके
    saḥ | that | वह
    sāttvikaḥ | is sattvic | सात्त्विक है

- verse: 12
  speaker: Krishna
  lines:
    - अभिसन्धाय तु फलं दम्भार्थमपि चैव यत्
    - इज्यते भरतश्रेष्ठ तं यज्ञं विद्धि राजसम्
  en: >-
    But when a sacrifice is offered with an eye to its fruit, and also for the sake of show, know it to be rajasic, O best of the Bharatas.
  hi: >-
    परंतु हे भरतश्रेष्ठ, जो यज्ञ फल को लक्ष्य बनाकर और दिखावे के लिए भी किया जाता है, उसे तुम राजस जानो।
  words: |
    abhisandhāya | aiming at | लक्ष्य बनाकर
    tu | but | परंतु
    phalam | the fruit | फल को
    dambha-artham | for the sake of show | दिखावे के लिए
    api | also | भी
    ca | and | और
    eva | indeed | ही
    yat | what | जो
    ijyate | is offered | यजन किया जाता है
    bharata-śreṣṭha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)
    tam | that | उस
    yajñam | sacrifice | यज्ञ को
    viddhi | know | जानो
    rājasam | to be rajasic | राजस

- verse: 13
  speaker: Krishna
  lines:
    - विधिहीनमसृष्टान्नं मन्त्रहीनमदक्षिणम्
    - श्रद्धाविरहितं यज्ञं तामसं परिचक्षते
  en: >-
    A sacrifice that ignores the rules, where no food is shared, no mantras are spoken and no gift is made to the priests, and which is empty of faith, is called tamasic.
  hi: >-
    जिस यज्ञ में न विधि हो, न अन्नदान, न मंत्र, न दक्षिणा और न श्रद्धा, उसे तामस कहते हैं।
  words: |
    vidhi-hīnam | ignoring the rules | विधि से रहित
    asṛṣṭa-annam | with no food shared | अन्नदान से रहित
    mantra-hīnam | without mantras | मंत्रों से रहित
    adakṣiṇam | without gifts to the priests | दक्षिणा से रहित
    śraddhā-virahitam | empty of faith | श्रद्धा से रहित
    yajñam | a sacrifice | यज्ञ को
    tāmasam | tamasic | तामस
    paricakṣate | they call | कहते हैं

- verse: 14
  speaker: Krishna
  lines:
    - देवद्विजगुरुप्राज्ञपूजनं शौचमार्जवम्
    - ब्रह्मचर्यमहिंसा च शारीरं तप उच्यते
  en: >-
    Honouring the gods, the twice-born, teachers and the wise; purity, uprightness, chastity and non-violence: this is called austerity of the body.
  hi: >-
    देवताओं, द्विजों, गुरुओं और ज्ञानियों का पूजन, पवित्रता, सरलता, ब्रह्मचर्य और अहिंसा—यह शरीर का तप कहलाता है।
  words: |
    deva-dvija-guru-prājña-pūjanam | honouring gods, twice-born, teachers and the wise | देवता, द्विज, गुरु और ज्ञानी का पूजन
    śaucam | purity | पवित्रता
    ārjavam | uprightness | सरलता
    brahmacaryam | chastity | ब्रह्मचर्य
    ahiṃsā | non-violence | अहिंसा
    ca | and | और
    śārīram | of the body | शरीर का
    tapaḥ | austerity | तप
    ucyate | is called | कहलाता है

- verse: 15
  speaker: Krishna
  lines:
    - अनुद्वेगकरं वाक्यं सत्यं प्रियहितं च यत्
    - स्वाध्यायाभ्यसनं चैव वाङ्मयं तप उच्यते
  en: >-
    Words that cause no distress, that are true, kind and helpful, and also the regular recitation of scripture: this is called austerity of speech.
  hi: >-
    जो वचन किसी को उद्विग्न न करे, जो सत्य, प्रिय और हितकारी हो, और साथ ही स्वाध्याय का अभ्यास—यह वाणी का तप कहलाता है।
  words: |
    anudvega-karam | causing no distress | उद्विग्न न करने वाला
    vākyam | speech | वचन
    satyam | true | सत्य
    priya-hitam | kind and helpful | प्रिय और हितकारी
    ca | and | और
    yat | which | जो
    svādhyāya-abhyasanam | regular recitation of scripture | स्वाध्याय का अभ्यास
    ca | and | और
    eva | also | भी
    vāṅmayam | of speech | वाणी का
    tapaḥ | austerity | तप
    ucyate | is called | कहलाता है

- verse: 16
  speaker: Krishna
  lines:
    - मनःप्रसादः सौम्यत्वं मौनमात्मविनिग्रहः
    - भावसंशुद्धिरित्येतत्तपो मानसमुच्यते
  en: >-
    Serenity of mind, gentleness, silence, self-control and purity of feeling: this is called austerity of the mind.
  hi: >-
    मन की प्रसन्नता, सौम्यता, मौन, आत्मसंयम और भावों की शुद्धि—यह मन का तप कहलाता है।
  words: |
    manaḥ-prasādaḥ | serenity of mind | मन की प्रसन्नता
    saumyatvam | gentleness | सौम्यता
    maunam | silence | मौन
    ātma-vinigrahaḥ | self-control | आत्मसंयम
    bhāva-saṃśuddhiḥ | purity of feeling | भावों की शुद्धि
    iti | thus | इस प्रकार
    etat | this | यह
    tapaḥ | austerity | तप
    mānasam | of the mind | मन का
    ucyate | is called | कहलाता है

- verse: 17
  speaker: Krishna
  lines:
    - श्रद्धया परया तप्तं तपस्तत्त्रिविधं नरैः
    - अफलाकाङ्क्षिभिर्युक्तैः सात्त्विकं परिचक्षते
  en: >-
    When this threefold austerity is practised with the highest faith by disciplined people who seek no fruit, it is called sattvic.
  hi: >-
    फल न चाहने वाले योगयुक्त मनुष्य जब यह तीन प्रकार का तप परम श्रद्धा से करते हैं, तब उसे सात्त्विक कहते हैं।
  words: |
    śraddhayā | with faith | श्रद्धा से
    parayā | highest | परम
    taptam | practised | किए हुए
    tapaḥ | austerity | तप को
    tat | that | उस
    tri-vidham | threefold | तीन प्रकार के
    naraiḥ | by people | मनुष्यों द्वारा
    aphala-ākāṅkṣibhiḥ | who seek no fruit | फल न चाहने वाले
    yuktaiḥ | disciplined | योगयुक्त
    sāttvikam | sattvic | सात्त्विक
    paricakṣate | they call | कहते हैं

- verse: 18
  speaker: Krishna
  lines:
    - सत्कारमानपूजार्थं तपो दम्भेन चैव यत्
    - क्रियते तदिह प्रोक्तं राजसं चलमध्रुवम्
  en: >-
    Austerity practised to win respect, honour and reverence, and for show, is here called rajasic. It is unsteady and does not last.
  hi: >-
    जो तप सत्कार, मान और पूजा पाने के लिए तथा दिखावे से किया जाता है, वह यहाँ राजस कहा गया है। वह अस्थिर होता है और टिकता नहीं।
  words: |
    satkāra-māna-pūjā-artham | for respect, honour and reverence | सत्कार, मान और पूजा के लिए
    tapaḥ | austerity | तप
    dambhena | for show | दिखावे से
    ca | and | और
    eva | indeed | ही
    yat | which | जो
    kriyate | is practised | किया जाता है
    tat | that | वह
    iha | here | यहाँ
    proktam | is called | कहा गया है
    rājasam | rajasic | राजस
    calam | unsteady | अस्थिर
    adhruvam | not lasting | न टिकने वाला

- verse: 19
  speaker: Krishna
  lines:
    - मूढग्राहेणात्मनो यत्पीडया क्रियते तपः
    - परस्योत्सादनार्थं वा तत्तामसमुदाहृतम्
  en: >-
    Austerity practised out of a foolish notion, by torturing oneself or in order to ruin another, is declared to be tamasic.
  hi: >-
    जो तप किसी मूर्खतापूर्ण धारणा के कारण, अपने को पीड़ा देकर या दूसरे का विनाश करने के लिए किया जाता है, वह तामस कहा गया है।
  words: |
    mūḍha-grāheṇa | out of a foolish notion | मूर्खतापूर्ण धारणा के कारण
    ātmanaḥ | of oneself | अपनी
    yat | which | जो
    pīḍayā | with torture | पीड़ा के साथ
    kriyate | is practised | किया जाता है
    tapaḥ | austerity | तप
    parasya | of another | दूसरे के
    utsādana-artham | for the ruin | विनाश के लिए
    vā | or | या
    tat | that | वह
    tāmasam | tamasic | तामस
    udāhṛtam | is declared | कहा गया है

- verse: 20
  speaker: Krishna
  lines:
    - दातव्यमिति यद्दानं दीयतेऽनुपकारिणे
    - देशे काले च पात्रे च तद्दानं सात्त्विकं स्मृतम्
  en: >-
    A gift is held to be sattvic when it is given with the thought, “It is right to give,” at the right place and time, to a worthy person who does no favour in return.
  hi: >-
    “देना कर्तव्य है”, इस भाव से जो दान उचित स्थान और समय पर ऐसे सुपात्र को दिया जाता है जो बदले में उपकार नहीं करता, वह दान सात्त्विक माना गया है।
  words: |
    dātavyam | it is right to give | देना कर्तव्य है
    iti | thinking thus | इस भाव से
    yat | which | जो
    dānam | gift | दान
    dīyate | is given | दिया जाता है
    anupakāriṇe | to one returning no favour | उपकार न करने वाले को
    deśe | in the right place | उचित स्थान में
    kāle | at the right time | उचित समय पर
    ca | and | और
    pātre | to a worthy person | सुपात्र को
    ca | and | और
    tat | that | वह
    dānam | gift | दान
    sāttvikam | sattvic | सात्त्विक
    smṛtam | is held to be | माना गया है

- verse: 21
  speaker: Krishna
  lines:
    - यत्तु प्रत्युपकारार्थं फलमुद्दिश्य वा पुनः
    - दीयते च परिक्लिष्टं तद्दानं राजसं स्मृतम्
  en: >-
    But a gift given for a favour in return, or again with an eye to its fruit, and given grudgingly, is held to be rajasic.
  hi: >-
    परंतु जो दान बदले में उपकार पाने के लिए या फिर फल को लक्ष्य बनाकर और मन में क्लेश के साथ दिया जाता है, वह राजस माना गया है।
  words: |
    yat | what | जो
    tu | but | परंतु
    pratyupakāra-artham | for a favour in return | बदले में उपकार के लिए
    phalam | the fruit | फल को
    uddiśya | aiming at | लक्ष्य बनाकर
    vā | or | या
    punaḥ | again | फिर
    dīyate | is given | दिया जाता है
    ca | and | और
    parikliṣṭam | grudgingly | क्लेश के साथ
    tat | that | वह
    dānam | gift | दान
    rājasam | rajasic | राजस
    smṛtam | is held to be | माना गया है

- verse: 22
  speaker: Krishna
  lines:
    - अदेशकाले यद्दानमपात्रेभ्यश्च दीयते
    - असत्कृतमवज्ञातं तत्तामसमुदाहृतम्
  en: >-
    A gift given at the wrong place and time, and to the unworthy, without respect and with contempt, is declared to be tamasic.
  hi: >-
    जो दान अनुचित स्थान और समय पर, कुपात्रों को, बिना सत्कार के और तिरस्कार के साथ दिया जाता है, वह तामस कहा गया है।
  words: |
    adeśa-kāle | at the wrong place and time | अनुचित स्थान और समय पर
    yat | which | जो
    dānam | gift | दान
    apātrebhyaḥ | to the unworthy | कुपात्रों को
    ca | and | और
    dīyate | is given | दिया जाता है
    asatkṛtam | without respect | बिना सत्कार के
    avajñātam | with contempt | तिरस्कार के साथ
    tat | that | वह
    tāmasam | tamasic | तामस
    udāhṛtam | is declared | कहा गया है

- verse: 23
  speaker: Krishna
  lines:
    - ॐ तत्सदिति निर्देशो ब्रह्मणस्त्रिविधः स्मृतः
    - ब्राह्मणास्तेन वेदाश्च यज्ञाश्च विहिताः पुरा
  en: >-
    “Om, Tat, Sat”: this is held to be the threefold name of Brahman. By it the brahmins, the Vedas and the sacrifices were ordained of old.
  hi: >-
    “ॐ, तत्, सत्”—यह ब्रह्म का तीन प्रकार का नाम माना गया है। उसी से प्राचीन काल में ब्राह्मण, वेद और यज्ञ रचे गए।
  words: |
    om | Om | ॐ
    tat | Tat (That) | तत् (वह)
    sat | Sat (the Real) | सत् (सत्य)
    iti | thus | ऐसा
    nirdeśaḥ | the name | नाम
    brahmaṇaḥ | of Brahman | ब्रह्म का
    tri-vidhaḥ | threefold | तीन प्रकार का
    smṛtaḥ | is held to be | माना गया है
    brāhmaṇāḥ | the brahmins | ब्राह्मण
    tena | by it | उससे
    vedāḥ | the Vedas | वेद
    ca | and | और
    yajñāḥ | the sacrifices | यज्ञ
    ca | and | और
    vihitāḥ | were ordained | रचे गए
    purā | of old | प्राचीन काल में

- verse: 24
  speaker: Krishna
  lines:
    - तस्मादोमित्युदाहृत्य यज्ञदानतपःक्रियाः
    - प्रवर्तन्ते विधानोक्ताः सततं ब्रह्मवादिनाम्
  en: >-
    Therefore, among those who teach about Brahman, the acts of sacrifice, giving and austerity laid down in the rules always begin with the utterance of “Om”.
  hi: >-
    इसलिए ब्रह्मवादियों की यज्ञ, दान और तप की शास्त्रोक्त क्रियाएँ सदा “ॐ” का उच्चारण करके आरंभ होती हैं।
  words: |
    tasmāt | therefore | इसलिए
    om | Om | ॐ
    iti | thus | ऐसा
    udāhṛtya | after uttering | उच्चारण करके
    yajña-dāna-tapaḥ-kriyāḥ | acts of sacrifice, giving and austerity | यज्ञ, दान और तप की क्रियाएँ
    pravartante | begin | आरंभ होती हैं
    vidhāna-uktāḥ | laid down in the rules | शास्त्र के विधान में कही
    satatam | always | सदा
    brahma-vādinām | of those teaching about Brahman | ब्रह्म का उपदेश करने वालों की

- verse: 25
  speaker: Krishna
  lines:
    - तदित्यनभिसन्धाय फलं यज्ञतपःक्रियाः
    - दानक्रियाश्च विविधाः क्रियन्ते मोक्षकाङ्क्षिभिः
  en: >-
    Saying “Tat”, and without aiming at the fruit, those who long for liberation perform acts of sacrifice and austerity and various acts of giving.
  hi: >-
    मोक्ष चाहने वाले लोग “तत्” कहकर, फल को लक्ष्य बनाए बिना, यज्ञ और तप की क्रियाएँ तथा दान की अनेक प्रकार की क्रियाएँ करते हैं।
  words: |
    tat | Tat (That) | तत् (वह)
    iti | saying thus | ऐसा कहकर
    anabhisandhāya | without aiming at | लक्ष्य बनाए बिना
    phalam | the fruit | फल को
    yajña-tapaḥ-kriyāḥ | acts of sacrifice and austerity | यज्ञ और तप की क्रियाएँ
    dāna-kriyāḥ | acts of giving | दान की क्रियाएँ
    ca | and | और
    vividhāḥ | various | अनेक प्रकार की
    kriyante | are performed | की जाती हैं
    mokṣa-kāṅkṣibhiḥ | by those longing for liberation | मोक्ष चाहने वालों द्वारा

- verse: 26
  speaker: Krishna
  lines:
    - सद्भावे साधुभावे च सदित्येतत्प्रयुज्यते
    - प्रशस्ते कर्मणि तथा सच्छब्दः पार्थ युज्यते
  en: >-
    “Sat” is used in the sense of what is real and of what is good. The word “Sat” is likewise applied to a praiseworthy action, O Partha.
  hi: >-
    “सत्” का प्रयोग वास्तविकता के अर्थ में और अच्छाई के अर्थ में होता है। हे पार्थ, इसी प्रकार प्रशंसनीय कर्म के लिए भी “सत्” शब्द आता है।
  words: |
    sat-bhāve | in the sense of reality | वास्तविकता के अर्थ में
    sādhu-bhāve | in the sense of goodness | अच्छाई के अर्थ में
    ca | and | और
    sat | Sat | सत्
    iti | thus | ऐसा
    etat | this | यह
    prayujyate | is used | प्रयुक्त होता है
    praśaste | praiseworthy | प्रशंसनीय
    karmaṇi | to an action | कर्म में
    tathā | likewise | इसी प्रकार
    sat-śabdaḥ | the word Sat | सत् शब्द
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    yujyate | is applied | लगाया जाता है

- verse: 27
  speaker: Krishna
  lines:
    - यज्ञे तपसि दाने च स्थितिः सदिति चोच्यते
    - कर्म चैव तदर्थीयं सदित्येवाभिधीयते
  en: >-
    To be steadfast in sacrifice, austerity and giving is called “Sat” too, and any action done for that purpose bears the same name, “Sat”.
  hi: >-
    यज्ञ, तप और दान में दृढ़ स्थिति भी “सत्” कहलाती है, और उस प्रयोजन से किया गया कर्म भी “सत्” ही कहा जाता है।
  words: |
    yajñe | in sacrifice | यज्ञ में
    tapasi | in austerity | तप में
    dāne | in giving | दान में
    ca | and | और
    sthitiḥ | steadfastness | दृढ़ स्थिति
    sat | Sat | सत्
    iti | thus | ऐसी
    ca | also | भी
    ucyate | is called | कही जाती है
    karma | action | कर्म
    ca | and | और
    eva | likewise | भी
    tat-arthīyam | done for that purpose | उस प्रयोजन से किया गया
    sat | Sat | सत्
    iti | thus | ऐसा
    eva | indeed | ही
    abhidhīyate | is named | कहा जाता है

- verse: 28
  speaker: Krishna
  lines:
    - अश्रद्धया हुतं दत्तं तपस्तप्तं कृतं च यत्
    - असदित्युच्यते पार्थ न च तत्प्रेत्य नो इह
  en: >-
    Without faith, whatever is offered, whatever is given, whatever austerity is practised and whatever is done is called “Asat”, unreal, O Partha. It counts for nothing after death, and nothing here.
  hi: >-
    हे पार्थ, बिना श्रद्धा के जो भी हवन, दान, तप या कोई और कर्म किया जाए, वह “असत्” कहलाता है। वह न मरने के बाद काम आता है, न इस लोक में।
  words: |
    aśraddhayā | without faith | बिना श्रद्धा के
    hutam | offered | हवन किया हुआ
    dattam | given | दिया हुआ
    tapaḥ | austerity | तप
    taptam | practised | तपा हुआ
    kṛtam | done | किया हुआ
    ca | and | और
    yat | whatever | जो कुछ
    asat | Asat (unreal) | असत्
    iti | thus | ऐसा
    ucyate | is called | कहा जाता है
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    na | not | न
    ca | and | और
    tat | that | वह
    pretya | after death | मरने के बाद
    no | nor | न ही
    iha | here | इस लोक में
