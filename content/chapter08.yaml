- verse: 1
  speaker: Arjuna
  lines:
    - किं तद्ब्रह्म किमध्यात्मं किं कर्म पुरुषोत्तम
    - अधिभूतं च किं प्रोक्तमधिदैवं किमुच्यते
  en: >-
    What is that Brahman? What is the inner Self? What is action, Supreme Person? What is called the principle of beings, and what is said to be the principle of the gods?
  hi: >-
    हे पुरुषोत्तम, वह ब्रह्म क्या है? अध्यात्म क्या है? कर्म क्या है? अधिभूत किसे कहा गया है और अधिदैव किसे कहते हैं?
  words: |
    kim | what | क्या
    tat | that | वह
    brahma | Brahman | ब्रह्म
    kim | what | क्या
    adhyātmam | the inner Self | अध्यात्म
    kim | what | क्या
    karma | action | कर्म
    puruṣa-uttama | O Supreme Person (Krishna) | हे पुरुषोत्तम (कृष्ण)
    adhibhūtam | the principle of beings | अधिभूत
    ca | and | और
    kim | what | क्या
    proktam | is called | कहा गया है
    adhidaivam | the principle of the gods | अधिदैव
    kim | what | क्या
    ucyate | is said to be | कहा जाता है

- verse: 2
  speaker: Arjuna
  lines:
    - अधियज्ञः कथं कोऽत्र देहेऽस्मिन्मधुसूदन
    - प्रयाणकाले च कथं ज्ञेयोऽसि नियतात्मभिः
  en: >-
    Who is the principle of sacrifice here in this body, and in what way, Madhusudana? And how are you to be known at the hour of death by the self-controlled?
  hi: >-
    हे मधुसूदन, यहाँ इस शरीर में अधियज्ञ कौन है और कैसे है? और संयत मन वाले लोग अंतकाल में आपको किस प्रकार जान सकते हैं?
  words: |
    adhiyajñaḥ | the principle of sacrifice | अधियज्ञ
    katham | in what way | कैसे
    kaḥ | who | कौन
    atra | here | यहाँ
    dehe | in the body | शरीर में
    asmin | this | इस
    madhusūdana | O Madhusudana (Krishna) | हे मधुसूदन (कृष्ण)
    prayāṇa-kāle | at the hour of death | अंतकाल में
    ca | and | और
    katham | how | किस प्रकार
    jñeyaḥ | to be known | जानने योग्य
    asi | are you | आप हैं
    niyata-ātmabhiḥ | by the self-controlled | संयत मन वालों के द्वारा

- verse: 3
  speaker: Krishna
  lines:
    - अक्षरं ब्रह्म परमं स्वभावोऽध्यात्ममुच्यते
    - भूतभावोद्भवकरो विसर्गः कर्मसंज्ञितः
  en: >-
    Brahman is the supreme imperishable. One’s own essential being is called the inner Self. The sending forth that brings beings into existence is known as action.
  hi: >-
    परम अक्षर ही ब्रह्म है। अपना स्वरूप अध्यात्म कहलाता है। प्राणियों के अस्तित्व को उत्पन्न करने वाले सृजन का नाम कर्म है।
  words: |
    akṣaram | the imperishable | अक्षर
    brahma | Brahman | ब्रह्म
    paramam | supreme | परम
    sva-bhāvaḥ | one’s own essential being | अपना स्वरूप
    adhyātmam | the inner Self | अध्यात्म
    ucyate | is called | कहलाता है
    bhūta-bhāva-udbhava-karaḥ | bringing beings into existence | प्राणियों का अस्तित्व उत्पन्न करने वाला
    visargaḥ | the sending forth | सृजन
    karma-saṃjñitaḥ | is known as action | कर्म नाम वाला है

- verse: 4
  speaker: Krishna
  lines:
    - अधिभूतं क्षरो भावः पुरुषश्चाधिदैवतम्
    - अधियज्ञोऽहमेवात्र देहे देहभृतां वर
  en: >-
    The principle of beings is perishable existence, and the principle of the gods is the spirit. I myself am the principle of sacrifice here in the body, best of the embodied.
  hi: >-
    नाशवान भाव अधिभूत है और पुरुष अधिदैव है। हे देहधारियों में श्रेष्ठ, यहाँ इस शरीर में मैं ही अधियज्ञ हूँ।
  words: |
    adhibhūtam | the principle of beings | अधिभूत
    kṣaraḥ | perishable | नाशवान
    bhāvaḥ | existence | भाव
    puruṣaḥ | the spirit | पुरुष
    ca | and | और
    adhidaivatam | the principle of the gods | अधिदैव
    adhiyajñaḥ | the principle of sacrifice | अधियज्ञ
    aham | I | मैं
    eva | myself | ही
    atra | here | यहाँ
    dehe | in the body | शरीर में
    deha-bhṛtām | of the embodied | देहधारियों में
    vara | O best (Arjuna) | हे श्रेष्ठ (अर्जुन)

- verse: 5
  speaker: Krishna
  lines:
    - अन्तकाले च मामेव स्मरन्मुक्त्वा कलेवरम्
    - यः प्रयाति स मद्भावं याति नास्त्यत्र संशयः
  en: >-
    And whoever at the last hour leaves the body and departs remembering me alone comes to my own state of being. Of this there is no doubt.
  hi: >-
    और जो अंतकाल में मेरा ही स्मरण करता हुआ शरीर छोड़कर जाता है, वह मेरे स्वरूप को प्राप्त होता है; इसमें संदेह नहीं है।
  words: |
    anta-kāle | at the last hour | अंतकाल में
    ca | and | और
    mām | me | मुझे
    eva | alone | ही
    smaran | remembering | स्मरण करता हुआ
    muktvā | having left | छोड़कर
    kalevaram | the body | शरीर को
    yaḥ | who | जो
    prayāti | departs | जाता है
    saḥ | he | वह
    mat-bhāvam | to my state of being | मेरे स्वरूप को
    yāti | comes | प्राप्त होता है
    na | not | नहीं
    asti | there is | है
    atra | in this | इसमें
    saṃśayaḥ | doubt | संदेह

- verse: 6
  speaker: Krishna
  lines:
    - यं यं वापि स्मरन्भावं त्यजत्यन्ते कलेवरम्
    - तं तमेवैति कौन्तेय सदा तद्भावभावितः
  en: >-
    Whatever state of being a person remembers when he gives up the body at the end, to that very state he goes, son of Kunti, having always been shaped by the thought of it.
  hi: >-
    हे कुंतीपुत्र, मनुष्य अंत में जिस-जिस भी भाव का स्मरण करता हुआ शरीर छोड़ता है, सदा उसी भाव में रमा रहने के कारण वह उसी-उसी को प्राप्त होता है।
  words: |
    yam | whatever | जिस
    yam | of any kind | जिस किसी
    vā | or | अथवा
    api | even | भी
    smaran | remembering | स्मरण करता हुआ
    bhāvam | state of being | भाव को
    tyajati | he gives up | छोड़ता है
    ante | at the end | अंत में
    kalevaram | the body | शरीर को
    tam | to that | उसको
    tam | to that in each case | उसी को
    eva | alone | ही
    eti | he goes | प्राप्त होता है
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    sadā | always | सदा
    tat-bhāva-bhāvitaḥ | shaped by the thought of it | उसी भाव में रमा हुआ

- verse: 7
  speaker: Krishna
  lines:
    - तस्मात्सर्वेषु कालेषु मामनुस्मर युध्य च
    - मय्यर्पितमनोबुद्धिर्मामेवैष्यस्यसंशयम्
  en: >-
    Therefore remember me at all times, and fight. With your mind and understanding offered to me, it is to me that you will come, without doubt.
  hi: >-
    इसलिए हर समय मेरा स्मरण करो और युद्ध भी करो। मन और बुद्धि मुझे अर्पित करके तुम निस्संदेह मुझे ही प्राप्त होगे।
  words: |
    tasmāt | therefore | इसलिए
    sarveṣu | at all | सब
    kāleṣu | times | समयों में
    mām | me | मेरा
    anusmara | remember | स्मरण करो
    yudhya | fight | युद्ध करो
    ca | and | और
    mayi | to me | मुझमें
    arpita-manaḥ-buddhiḥ | with mind and understanding offered | मन और बुद्धि अर्पित किए
    mām | to me | मुझे
    eva | alone | ही
    eṣyasi | you will come | प्राप्त होगे
    asaṃśayam | without doubt | निस्संदेह

- verse: 8
  speaker: Krishna
  lines:
    - अभ्यासयोगयुक्तेन चेतसा नान्यगामिना
    - परमं पुरुषं दिव्यं याति पार्थानुचिन्तयन्
  en: >-
    With a mind disciplined by the yoga of practice and straying to nothing else, Partha, one who keeps thinking of the divine Supreme Person goes to him.
  hi: >-
    हे पार्थ, अभ्यासरूपी योग से युक्त और कहीं और न जाने वाले चित्त से निरंतर चिंतन करता हुआ मनुष्य दिव्य परम पुरुष को प्राप्त होता है।
  words: |
    abhyāsa-yoga-yuktena | disciplined by the yoga of practice | अभ्यासरूपी योग से युक्त
    cetasā | with a mind | चित्त से
    na | not | न
    anya-gāminā | straying to anything else | कहीं और जाने वाले
    paramam | to the Supreme | परम
    puruṣam | Person | पुरुष को
    divyam | divine | दिव्य
    yāti | one goes | प्राप्त होता है
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    anucintayan | constantly thinking of him | निरंतर चिंतन करता हुआ

- verse: 9
  speaker: Krishna
  lines:
    - कविं पुराणमनुशासितारमणोरणीयांसमनुस्मरेद्यः
    - सर्वस्य धातारमचिन्त्यरूपमादित्यवर्णं तमसः परस्तात्
  en: >-
    Suppose a person keeps remembering him who is all-knowing and ancient, the ruler, subtler than the subtle, the sustainer of all, whose form is beyond thought, who shines like the sun beyond the darkness.
  hi: >-
    मान लो, कोई मनुष्य उसका निरंतर स्मरण करता है जो सर्वज्ञ, पुरातन, शासक, सूक्ष्म से भी सूक्ष्म, सबको धारण करने वाला, अचिंत्य रूप वाला, सूर्य के समान प्रकाशमान और अंधकार से परे है।
  words: |
    kavim | the all-knowing one | सर्वज्ञ को
    purāṇam | the ancient one | पुरातन को
    anuśāsitāram | the ruler | शासक को
    aṇoḥ | than the subtle | सूक्ष्म से
    aṇīyāṃsam | subtler | अधिक सूक्ष्म को
    anusmaret | keeps in remembrance | निरंतर स्मरण करे
    yaḥ | whoever | जो
    sarvasya | of all | सबके
    dhātāram | the sustainer | धारण करने वाले को
    acintya-rūpam | whose form is beyond thought | अचिंत्य रूप वाले को
    āditya-varṇam | shining like the sun | सूर्य जैसे प्रकाश वाले को
    tamasaḥ | the darkness | अंधकार से
    parastāt | beyond | परे

- verse: 10
  speaker: Krishna
  lines:
    - प्रयाणकाले मनसाचलेन भक्त्या युक्तो योगबलेन चैव
    - भ्रुवोर्मध्ये प्राणमावेश्य सम्यक् स तं परं पुरुषमुपैति दिव्यम्
  en: >-
    At the hour of death, with an unmoving mind, joined with devotion and the power of yoga, fixing the life breath rightly between the eyebrows, he reaches that divine Supreme Person.
  hi: >-
    वह अंतकाल में अचल मन से, भक्ति और योगबल से युक्त होकर, भौंहों के बीच प्राण को भली-भाँति स्थापित करके उस दिव्य परम पुरुष को प्राप्त होता है।
  words: |
    prayāṇa-kāle | at the hour of death | अंतकाल में
    manasā | with a mind | मन से
    acalena | unmoving | अचल
    bhaktyā | with devotion | भक्ति से
    yuktaḥ | joined | युक्त होकर
    yoga-balena | with the power of yoga | योग के बल से
    ca | and | और
    eva | also | भी
    bhruvoḥ | of the eyebrows | भौंहों के
    madhye | in the middle | बीच में
    prāṇam | the life breath | प्राण को
    āveśya | having fixed | स्थापित करके
    samyak | rightly | भली-भाँति
    saḥ | he | वह
    tam | that | उस
    param | Supreme | परम
    puruṣam | Person | पुरुष को
    upaiti | reaches | प्राप्त होता है
    divyam | divine | दिव्य

- verse: 11
  speaker: Krishna
  lines:
    - यदक्षरं वेदविदो वदन्ति विशन्ति यद्यतयो वीतरागाः
    - यदिच्छन्तो ब्रह्मचर्यं चरन्ति तत्ते पदं सङ्ग्रहेण प्रवक्ष्ये
  en: >-
    I will tell you briefly of that state which knowers of the Veda call the imperishable, which ascetics free from attraction enter, and in longing for which people lead a life of chastity.
  hi: >-
    वेद के ज्ञाता जिसे अक्षर कहते हैं, रागरहित यति जिसमें प्रवेश करते हैं और जिसकी चाह में लोग ब्रह्मचर्य का पालन करते हैं, वह पद मैं तुम्हें संक्षेप में बताऊँगा।
  words: |
    yat | which | जिसे
    akṣaram | the imperishable | अक्षर
    veda-vidaḥ | knowers of the Veda | वेद के ज्ञाता
    vadanti | call | कहते हैं
    viśanti | enter | प्रवेश करते हैं
    yat | which | जिसमें
    yatayaḥ | ascetics | यति
    vīta-rāgāḥ | free from attraction | रागरहित
    yat | which | जिसे
    icchantaḥ | longing for | चाहते हुए
    brahmacaryam | a life of chastity | ब्रह्मचर्य का
    caranti | they lead | पालन करते हैं
    tat | that | उस
    te | to you | तुम्हें
    padam | state | पद को
    saṅgraheṇa | briefly | संक्षेप में
    pravakṣye | I will tell | बताऊँगा

- verse: 12
  speaker: Krishna
  lines:
    - सर्वद्वाराणि संयम्य मनो हृदि निरुध्य च
    - मूर्ध्न्याधायात्मनः प्राणमास्थितो योगधारणाम्
  en: >-
    Closing all the gates of the body, holding the mind in the heart and placing his life breath in the head, a person is established in the concentration of yoga.
  hi: >-
    शरीर के सब द्वारों को वश में करके, मन को हृदय में रोककर और अपने प्राण को मस्तक में स्थापित करके मनुष्य योग की धारणा में स्थित होता है।
  words: |
    sarva-dvārāṇi | all the gates | सब द्वारों को
    saṃyamya | having closed | वश में करके
    manaḥ | the mind | मन को
    hṛdi | in the heart | हृदय में
    nirudhya | having held | रोककर
    ca | and | और
    mūrdhni | in the head | मस्तक में
    ādhāya | having placed | स्थापित करके
    ātmanaḥ | his own | अपने
    prāṇam | life breath | प्राण को
    āsthitaḥ | established | स्थित हुआ
    yoga-dhāraṇām | in the concentration of yoga | योग की धारणा में

- verse: 13
  speaker: Krishna
  lines:
    - ओमित्येकाक्षरं ब्रह्म व्याहरन्मामनुस्मरन्
    - यः प्रयाति त्यजन्देहं स याति परमां गतिम्
  en: >-
    Whoever departs, leaving the body, while uttering Om, the one syllable that is Brahman, and remembering me, reaches the highest goal.
  hi: >-
    जो एक अक्षर वाले ब्रह्म “ओम्” का उच्चारण और मेरा स्मरण करते हुए देह छोड़कर जाता है, उसे परम गति मिलती है।
  words: |
    om | Om | ओम्
    iti | thus | इस
    eka-akṣaram | of one syllable | एक अक्षर वाले
    brahma | Brahman | ब्रह्म का
    vyāharan | uttering | उच्चारण करता हुआ
    mām | me | मेरा
    anusmaran | remembering | स्मरण करता हुआ
    yaḥ | who | जो
    prayāti | departs | जाता है
    tyajan | leaving | छोड़ता हुआ
    deham | the body | शरीर को
    saḥ | he | वह
    yāti | reaches | प्राप्त होता है
    paramām | the highest | परम
    gatim | goal | गति को

- verse: 14
  speaker: Krishna
  lines:
    - अनन्यचेताः सततं यो मां स्मरति नित्यशः
    - तस्याहं सुलभः पार्थ नित्ययुक्तस्य योगिनः
  en: >-
    For the ever-steadfast yogi who remembers me constantly, day after day, with his mind on nothing else, I am easy to reach, Partha.
  hi: >-
    हे पार्थ, जो अनन्य चित्त से नित्य-निरंतर मेरा स्मरण करता है, उस सदा योगयुक्त योगी के लिए मैं सुलभ हूँ।
  words: |
    ananya-cetāḥ | with mind on nothing else | अनन्य चित्त वाला
    satatam | constantly | निरंतर
    yaḥ | who | जो
    mām | me | मेरा
    smarati | remembers | स्मरण करता है
    nityaśaḥ | day after day | नित्य
    tasya | for that | उस
    aham | I | मैं
    sulabhaḥ | easy to reach | सुलभ
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    nitya-yuktasya | ever steadfast in yoga | सदा योगयुक्त
    yoginaḥ | for the yogi | योगी के लिए

- verse: 15
  speaker: Krishna
  lines:
    - मामुपेत्य पुनर्जन्म दुःखालयमशाश्वतम्
    - नाप्नुवन्ति महात्मानः संसिद्धिं परमां गताः
  en: >-
    Having come to me, great souls do not undergo rebirth, that fleeting home of sorrow; they have reached the highest perfection.
  hi: >-
    परम सिद्धि को पहुँचे हुए महात्मा मुझे पाकर उस पुनर्जन्म को प्राप्त नहीं होते, जो दुःखों का घर और अनित्य है।
  words: |
    mām | to me | मुझे
    upetya | having come | पाकर
    punaḥ-janma | rebirth | पुनर्जन्म को
    duḥkha-ālayam | the home of sorrow | दुःखों के घर
    aśāśvatam | fleeting | अनित्य
    na | not | नहीं
    āpnuvanti | undergo | प्राप्त होते हैं
    mahā-ātmānaḥ | great souls | महात्मा
    saṃsiddhim | perfection | सिद्धि को
    paramām | the highest | परम
    gatāḥ | having reached | पहुँचे हुए

- verse: 16
  speaker: Krishna
  lines:
    - आब्रह्मभुवनाल्लोकाः पुनरावर्तिनोऽर्जुन
    - मामुपेत्य तु कौन्तेय पुनर्जन्म न विद्यते
  en: >-
    All the worlds, up to the realm of Brahma, are subject to return, Arjuna. But on coming to me, son of Kunti, there is no rebirth.
  hi: >-
    हे अर्जुन, ब्रह्मा के लोक तक सभी लोक ऐसे हैं जहाँ से फिर लौटना पड़ता है। परंतु हे कुंतीपुत्र, मुझे पा लेने पर पुनर्जन्म नहीं होता।
  words: |
    ā | up to | तक
    brahma-bhuvanāt | the realm of Brahma | ब्रह्मा के लोक
    lokāḥ | the worlds | सब लोक
    punaḥ-āvartinaḥ | subject to return | जहाँ से लौटना पड़ता है
    arjuna | O Arjuna | हे अर्जुन
    mām | to me | मुझे
    upetya | having come | पाकर
    tu | but | परंतु
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    punaḥ-janma | rebirth | पुनर्जन्म
    na | not | नहीं
    vidyate | there is | होता है

- verse: 17
  speaker: Krishna
  lines:
    - सहस्रयुगपर्यन्तमहर्यद्ब्रह्मणो विदुः
    - रात्रिं युगसहस्रान्तां तेऽहोरात्रविदो जनाः
  en: >-
    Those who know that a day of Brahma lasts a thousand ages, and that his night ends after a thousand ages, are the people who understand day and night.
  hi: >-
    जो जानते हैं कि ब्रह्मा का दिन एक हज़ार युगों तक चलता है और उनकी रात भी एक हज़ार युगों में समाप्त होती है, वे लोग दिन और रात के ज्ञाता हैं।
  words: |
    sahasra-yuga-paryantam | lasting a thousand ages | हज़ार युगों तक चलने वाला
    ahaḥ | the day | दिन
    yat | which | जो
    brahmaṇaḥ | of Brahma | ब्रह्मा का
    viduḥ | they know | जानते हैं
    rātrim | the night | रात को
    yuga-sahasra-antām | ending after a thousand ages | हज़ार युगों में समाप्त होने वाली
    te | those | वे
    ahaḥ-rātra-vidaḥ | knowers of day and night | दिन और रात के ज्ञाता
    janāḥ | people | लोग

- verse: 18
  speaker: Krishna
  lines:
    - अव्यक्ताद्व्यक्तयः सर्वाः प्रभवन्त्यहरागमे
    - रात्र्यागमे प्रलीयन्ते तत्रैवाव्यक्तसंज्ञके
  en: >-
    At the coming of day all manifest things arise from the unmanifest; at the coming of night they dissolve into that same thing called the unmanifest.
  hi: >-
    दिन के आने पर सब व्यक्त वस्तुएँ अव्यक्त से उत्पन्न होती हैं, और रात के आने पर उसी में लीन हो जाती हैं, जिसका नाम अव्यक्त है।
  words: |
    avyaktāt | from the unmanifest | अव्यक्त से
    vyaktayaḥ | manifest things | व्यक्त वस्तुएँ
    sarvāḥ | all | सब
    prabhavanti | arise | उत्पन्न होती हैं
    ahaḥ-āgame | at the coming of day | दिन के आने पर
    rātri-āgame | at the coming of night | रात के आने पर
    pralīyante | they dissolve | लीन हो जाती हैं
    tatra | into that | उसमें
    eva | same | ही
    avyakta-saṃjñake | in what is called unmanifest | अव्यक्त नाम वाले में

- verse: 19
  speaker: Krishna
  lines:
    - भूतग्रामः स एवायं भूत्वा भूत्वा प्रलीयते
    - रात्र्यागमेऽवशः पार्थ प्रभवत्यहरागमे
  en: >-
    This same multitude of beings, coming to be again and again, dissolves helplessly at the coming of night, Partha, and arises at the coming of day.
  hi: >-
    हे पार्थ, प्राणियों का यही समुदाय बार-बार जन्म लेता है; रात के आने पर यह विवश होकर लीन हो जाता है और दिन के आने पर फिर उत्पन्न होता है।
  words: |
    bhūta-grāmaḥ | the multitude of beings | प्राणियों का समुदाय
    saḥ | that | वह
    eva | same | ही
    ayam | this | यह
    bhūtvā | having come to be | उत्पन्न होकर
    bhūtvā | having come to be again | फिर उत्पन्न होकर
    pralīyate | dissolves | लीन हो जाता है
    rātri-āgame | at the coming of night | रात के आने पर
    avaśaḥ | helpless | विवश होकर
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    prabhavati | arises | उत्पन्न होता है
    ahaḥ-āgame | at the coming of day | दिन के आने पर

- verse: 20
  speaker: Krishna
  lines:
    - परस्तस्मात्तु भावोऽन्योऽव्यक्तोऽव्यक्तात्सनातनः
    - यः स सर्वेषु भूतेषु नश्यत्सु न विनश्यति
  en: >-
    But beyond that unmanifest there is another existence, unmanifest and eternal, which does not perish when all beings perish.
  hi: >-
    परंतु उस अव्यक्त से परे एक दूसरा सनातन अव्यक्त भाव है, जो सब प्राणियों के नष्ट होने पर भी नष्ट नहीं होता।
  words: |
    paraḥ | higher | परे
    tasmāt | than that | उस
    tu | but | परंतु
    bhāvaḥ | existence | भाव
    anyaḥ | another | दूसरा
    avyaktaḥ | unmanifest | अव्यक्त
    avyaktāt | than the unmanifest | अव्यक्त से
    sanātanaḥ | eternal | सनातन
    yaḥ | which | जो
    saḥ | that | वह
    sarveṣu | when all | सब
    bhūteṣu | beings | प्राणियों के
    naśyatsu | are perishing | नष्ट होने पर
    na | not | नहीं
    vinaśyati | perishes | नष्ट होता है

- verse: 21
  speaker: Krishna
  lines:
    - अव्यक्तोऽक्षर इत्युक्तस्तमाहुः परमां गतिम्
    - यं प्राप्य न निवर्तन्ते तद्धाम परमं मम
  en: >-
    That unmanifest is called the imperishable; they speak of it as the highest goal. Those who reach it do not return. That is my supreme abode.
  hi: >-
    उस अव्यक्त को अक्षर कहा गया है, उसी को परम गति कहते हैं। जिसे पाकर प्राणी लौटते नहीं, वही मेरा परम धाम है।
  words: |
    avyaktaḥ | the unmanifest | अव्यक्त
    akṣaraḥ | the imperishable | अक्षर
    iti | thus | ऐसा
    uktaḥ | is called | कहा गया है
    tam | it | उसे
    āhuḥ | they call | कहते हैं
    paramām | the highest | परम
    gatim | goal | गति
    yam | which | जिसे
    prāpya | having reached | पाकर
    na | not | नहीं
    nivartante | they return | लौटते हैं
    tat | that | वह
    dhāma | abode | धाम
    paramam | supreme | परम
    mama | my | मेरा

- verse: 22
  speaker: Krishna
  lines:
    - पुरुषः स परः पार्थ भक्त्या लभ्यस्त्वनन्यया
    - यस्यान्तःस्थानि भूतानि येन सर्वमिदं ततम्
  en: >-
    That Supreme Person, Partha, within whom beings dwell and by whom all this is pervaded, is to be reached by undivided devotion.
  hi: >-
    हे पार्थ, सब प्राणी जिसके भीतर स्थित हैं और जिससे यह सब व्याप्त है, वह परम पुरुष तो अनन्य भक्ति से प्राप्त होता है।
  words: |
    puruṣaḥ | Person | पुरुष
    saḥ | that | वह
    paraḥ | Supreme | परम
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    bhaktyā | by devotion | भक्ति से
    labhyaḥ | is to be reached | प्राप्त होने योग्य है
    tu | indeed | तो
    ananyayā | undivided | अनन्य
    yasya | of whom | जिसके
    antaḥ-sthāni | dwelling within | भीतर स्थित
    bhūtāni | beings | प्राणी
    yena | by whom | जिससे
    sarvam | all | सब
    idam | this | यह
    tatam | is pervaded | व्याप्त है

- verse: 23
  speaker: Krishna
  lines:
    - यत्र काले त्वनावृत्तिमावृत्तिं चैव योगिनः
    - प्रयाता यान्ति तं कालं वक्ष्यामि भरतर्षभ
  en: >-
    Now I will tell you, best of the Bharatas, the time at which yogis who depart do not return, and the time at which they return.
  hi: >-
    हे भरतश्रेष्ठ, जिस काल में प्रयाण करने पर योगी फिर नहीं लौटते और जिस काल में प्रयाण करने पर लौट आते हैं, वह काल अब मैं बताऊँगा।
  words: |
    yatra | at which | जिस
    kāle | time | काल में
    tu | now | अब
    anāvṛttim | to non-return | न लौटने की गति को
    āvṛttim | to return | लौटने की गति को
    ca | and | और
    eva | also | भी
    yoginaḥ | yogis | योगी
    prayātāḥ | having departed | प्रयाण किए हुए
    yānti | go | प्राप्त होते हैं
    tam | that | उस
    kālam | time | काल को
    vakṣyāmi | I will tell | बताऊँगा
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)

- verse: 24
  speaker: Krishna
  lines:
    - अग्निर्ज्योतिरहः शुक्लः षण्मासा उत्तरायणम्
    - तत्र प्रयाता गच्छन्ति ब्रह्म ब्रह्मविदो जनाः
  en: >-
    Fire, light, day, the bright fortnight, the six months of the sun’s northward course: departing then, people who know Brahman go to Brahman.
  hi: >-
    अग्नि, ज्योति, दिन, शुक्ल पक्ष और उत्तरायण के छह महीने, इनमें प्रयाण करने वाले ब्रह्मज्ञानी लोग ब्रह्म को प्राप्त होते हैं।
  words: |
    agniḥ | fire | अग्नि
    jyotiḥ | light | ज्योति
    ahaḥ | day | दिन
    śuklaḥ | the bright fortnight | शुक्ल पक्ष
    ṣaṭ-māsāḥ | the six months | छह महीने
    uttarāyaṇam | the sun’s northward course | उत्तरायण
    tatra | then | उनमें
    prayātāḥ | having departed | प्रयाण किए हुए
    gacchanti | go | प्राप्त होते हैं
    brahma | to Brahman | ब्रह्म को
    brahma-vidaḥ | who know Brahman | ब्रह्म को जानने वाले
    janāḥ | people | लोग

- verse: 25
  speaker: Krishna
  lines:
    - धूमो रात्रिस्तथा कृष्णः षण्मासा दक्षिणायनम्
    - तत्र चान्द्रमसं ज्योतिर्योगी प्राप्य निवर्तते
  en: >-
    Smoke, night, the dark fortnight, the six months of the sun’s southward course: departing then, the yogi reaches the light of the moon and returns.
  hi: >-
    धुआँ, रात, कृष्ण पक्ष तथा दक्षिणायन के छह महीने, इनमें प्रयाण करने वाला योगी चंद्रमा की ज्योति को पाकर लौट आता है।
  words: |
    dhūmaḥ | smoke | धुआँ
    rātriḥ | night | रात
    tathā | and also | तथा
    kṛṣṇaḥ | the dark fortnight | कृष्ण पक्ष
    ṣaṭ-māsāḥ | the six months | छह महीने
    dakṣiṇāyanam | the sun’s southward course | दक्षिणायन
    tatra | then | उनमें
    cāndramasam | of the moon | चंद्रमा की
    jyotiḥ | the light | ज्योति को
    yogī | the yogi | योगी
    prāpya | having reached | पाकर
    nivartate | returns | लौट आता है

- verse: 26
  speaker: Krishna
  lines:
    - शुक्लकृष्णे गती ह्येते जगतः शाश्वते मते
    - एकया यात्यनावृत्तिमन्ययावर्तते पुनः
  en: >-
    For these two paths, the bright and the dark, are held to be the world’s eternal ways. By the one a person goes, never to return; by the other he comes back again.
  hi: >-
    क्योंकि जगत के ये दो मार्ग, शुक्ल और कृष्ण, सनातन माने गए हैं। एक से जाने वाला लौटता नहीं, दूसरे से जाने वाला फिर लौट आता है।
  words: |
    śukla-kṛṣṇe | the bright and the dark | शुक्ल और कृष्ण
    gatī | two paths | दो मार्ग
    hi | for | क्योंकि
    ete | these | ये
    jagataḥ | of the world | जगत के
    śāśvate | eternal | सनातन
    mate | are held to be | माने गए हैं
    ekayā | by the one | एक से
    yāti | one goes | प्राप्त होता है
    anāvṛttim | to non-return | न लौटने की गति को
    anyayā | by the other | दूसरे से
    āvartate | one comes back | लौट आता है
    punaḥ | again | फिर

- verse: 27
  speaker: Krishna
  lines:
    - नैते सृती पार्थ जानन्योगी मुह्यति कश्चन
    - तस्मात्सर्वेषु कालेषु योगयुक्तो भवार्जुन
  en: >-
    No yogi who knows these two paths is deluded, Partha. Therefore be steadfast in yoga at all times, Arjuna.
  hi: >-
    हे पार्थ, इन दोनों मार्गों को जानने वाला कोई भी योगी मोह में नहीं पड़ता। इसलिए हे अर्जुन, तुम हर समय योगयुक्त रहो।
  words: |
    na | not | नहीं
    ete | these | इन
    sṛtī | two paths | दोनों मार्गों को
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    jānan | knowing | जानता हुआ
    yogī | yogi | योगी
    muhyati | is deluded | मोह में पड़ता है
    kaścana | any | कोई भी
    tasmāt | therefore | इसलिए
    sarveṣu | at all | सब
    kāleṣu | times | समयों में
    yoga-yuktaḥ | steadfast in yoga | योगयुक्त
    bhava | be | रहो
    arjuna | O Arjuna | हे अर्जुन

- verse: 28
  speaker: Krishna
  lines:
    - वेदेषु यज्ञेषु तपःसु चैव दानेषु यत्पुण्यफलं प्रदिष्टम्
    - अत्येति तत्सर्वमिदं विदित्वा योगी परं स्थानमुपैति चाद्यम्
  en: >-
    Whatever fruit of merit is said to lie in the Vedas, in sacrifices, in austerities and in giving, the yogi who knows this passes beyond it all, and reaches the supreme and primal abode.
  hi: >-
    वेदों, यज्ञों, तपों और दानों में जो पुण्यफल बताया गया है, योगी इसे जानकर उस सबको पार कर जाता है और उस परम स्थान को पाता है जो सबका आदि है।
  words: |
    vedeṣu | in the Vedas | वेदों में
    yajñeṣu | in sacrifices | यज्ञों में
    tapaḥsu | in austerities | तपों में
    ca | and | और
    eva | also | भी
    dāneṣu | in acts of giving | दानों में
    yat | whatever | जो
    puṇya-phalam | fruit of merit | पुण्य का फल
    pradiṣṭam | is declared | बताया गया है
    atyeti | passes beyond | पार कर जाता है
    tat | that | उस
    sarvam | all | सबको
    idam | this | इसे
    viditvā | having known | जानकर
    yogī | the yogi | योगी
    param | the supreme | परम
    sthānam | abode | स्थान को
    upaiti | reaches | प्राप्त होता है
    ca | and | और
    ādyam | primal | आदि
