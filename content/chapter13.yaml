- verse: 1
  speaker: Arjuna
  lines:
    - प्रकृतिं पुरुषं चैव क्षेत्रं क्षेत्रज्ञमेव च
    - एतद्वेदितुमिच्छामि ज्ञानं ज्ञेयं च केशव
  en: >-
    Nature and spirit, the field and the knower of the field, knowledge and what is to be known: this is what I wish to know, Keshava.
  hi: >-
    हे केशव, प्रकृति और पुरुष, क्षेत्र और क्षेत्रज्ञ, तथा ज्ञान और ज्ञेय, यह सब मैं जानना चाहता हूँ।
  words: |
    prakṛtim | nature | प्रकृति को
    puruṣam | spirit | पुरुष को
    ca | and | और
    eva | also | भी
    kṣetram | the field | क्षेत्र को
    kṣetra-jñam | the knower of the field | क्षेत्रज्ञ को
    eva | also | भी
    ca | and | और
    etat | this | यह
    veditum | to know | जानना
    icchāmi | I wish | चाहता हूँ
    jñānam | knowledge | ज्ञान को
    jñeyam | what is to be known | जानने योग्य को
    ca | and | और
    keśava | O Keshava (Krishna) | हे केशव (कृष्ण)

- verse: 2
  speaker: Krishna
  lines:
    - इदं शरीरं कौन्तेय क्षेत्रमित्यभिधीयते
    - एतद्यो वेत्ति तं प्राहुः क्षेत्रज्ञ इति तद्विदः
  en: >-
    This body, son of Kunti, is called the field. The one who knows it is called the knower of the field by those who understand these things.
  hi: >-
    हे कुंतीपुत्र, यह शरीर क्षेत्र कहलाता है। जो इसे जानता है, इस विषय के जानकार उसे क्षेत्रज्ञ कहते हैं।
  words: |
    idam | this | यह
    śarīram | body | शरीर
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    kṣetram | the field | क्षेत्र
    iti | as | इस नाम से
    abhidhīyate | is named | कहा जाता है
    etat | this | इसे
    yaḥ | who | जो
    vetti | knows | जानता है
    tam | that one | उसे
    prāhuḥ | they call | कहते हैं
    kṣetra-jñaḥ | the knower of the field | क्षेत्रज्ञ
    iti | thus | इस नाम से
    tat-vidaḥ | those who understand this | इस विषय के जानकार

- verse: 3
  speaker: Krishna
  lines:
    - क्षेत्रज्ञं चापि मां विद्धि सर्वक्षेत्रेषु भारत
    - क्षेत्रक्षेत्रज्ञयोर्ज्ञानं यत्तज्ज्ञानं मतं मम
  en: >-
    And know me also as the knower of the field in all fields, Bharata. Knowledge of the field and its knower is what I hold to be knowledge.
  hi: >-
    हे भारत, सब क्षेत्रों में क्षेत्रज्ञ भी मुझे ही जानो। क्षेत्र और क्षेत्रज्ञ का जो ज्ञान है, मेरे मत में वही ज्ञान है।
  words: |
    kṣetra-jñam | as the field’s knower | क्षेत्रज्ञ
    ca | and | और
    api | also | भी
    mām | me | मुझे
    viddhi | know | जानो
    sarva-kṣetreṣu | in all fields | सब क्षेत्रों में
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    kṣetra-kṣetrajñayoḥ | of the field and its knower | क्षेत्र और क्षेत्रज्ञ का
    jñānam | knowledge | ज्ञान
    yat | which | जो
    tat | that | वह
    jñānam | is knowledge | ज्ञान है
    matam | view | मत
    mama | my | मेरा

- verse: 4
  speaker: Krishna
  lines:
    - तत्क्षेत्रं यच्च यादृक्च यद्विकारि यतश्च यत्
    - स च यो यत्प्रभावश्च तत्समासेन मे शृणु
  en: >-
    Hear from me in brief what that field is, what it is like, how it changes and what comes from what, and who that knower is and what powers he has.
  hi: >-
    वह क्षेत्र जो है, जैसा है, जिन विकारों वाला है और जिससे जो उत्पन्न हुआ है, तथा वह क्षेत्रज्ञ जो है और जिस प्रभाव वाला है, वह सब संक्षेप में मुझसे सुनो।
  words: |
    tat | that | वह
    kṣetram | field | क्षेत्र
    yat | what it is | जो है
    ca | and | और
    yādṛk | what it is like | जैसा है
    ca | and | और
    yat-vikāri | having what changes | जिन विकारों वाला
    yataḥ | from what | जिससे
    ca | and | और
    yat | what comes | जो हुआ है
    saḥ | he | वह
    ca | and | तथा
    yaḥ | who he is | जो है
    yat-prabhāvaḥ | having what powers | जिस प्रभाव वाला
    ca | and | और
    tat | that | वह
    samāsena | in brief | संक्षेप में
    me | from me | मुझसे
    śṛṇu | hear | सुनो

- verse: 5
  speaker: Krishna
  lines:
    - ऋषिभिर्बहुधा गीतं छन्दोभिर्विविधैः पृथक्
    - ब्रह्मसूत्रपदैश्चैव हेतुमद्भिर्विनिश्चितैः
  en: >-
    The seers have sung of it in many ways, separately in various Vedic hymns, and also in the well-reasoned and conclusive words of the aphorisms on Brahman.
  hi: >-
    ऋषियों ने इसका गान बहुत प्रकार से किया है: विविध वेदमंत्रों में अलग-अलग, और ब्रह्मसूत्र के युक्तिपूर्ण तथा सुनिश्चित पदों में भी।
  words: |
    ṛṣibhiḥ | by the seers | ऋषियों द्वारा
    bahudhā | in many ways | बहुत प्रकार से
    gītam | it has been sung | गाया गया है
    chandobhiḥ | in Vedic hymns | वेदमंत्रों द्वारा
    vividhaiḥ | various | विविध
    pṛthak | separately | अलग-अलग
    brahma-sūtra-padaiḥ | in words of the aphorisms on Brahman | ब्रह्मसूत्र के पदों द्वारा
    ca | and | और
    eva | also | भी
    hetumadbhiḥ | well-reasoned | युक्तिपूर्ण
    viniścitaiḥ | conclusive | सुनिश्चित

- verse: 6
  speaker: Krishna
  lines:
    - महाभूतान्यहङ्कारो बुद्धिरव्यक्तमेव च
    - इन्द्रियाणि दशैकं च पञ्च चेन्द्रियगोचराः
  en: >-
    There are the great elements, the ego, the intellect and the unmanifest; the ten senses and the one mind; and the five objects of the senses.
  hi: >-
    महाभूत, अहंकार, बुद्धि और अव्यक्त हैं; दस इंद्रियाँ और एक मन है; तथा इंद्रियों के पाँच विषय हैं।
  words: |
    mahā-bhūtāni | the great elements | महाभूत
    ahaṅkāraḥ | the ego | अहंकार
    buddhiḥ | the intellect | बुद्धि
    avyaktam | the unmanifest | अव्यक्त
    eva | also | भी
    ca | and | और
    indriyāṇi | the senses | इंद्रियाँ
    daśa | ten | दस
    ekam | the one (the mind) | एक (मन)
    ca | and | और
    pañca | five | पाँच
    ca | and | तथा
    indriya-gocarāḥ | objects of the senses | इंद्रियों के विषय

- verse: 7
  speaker: Krishna
  lines:
    - इच्छा द्वेषः सुखं दुःखं सङ्घातश्चेतना धृतिः
    - एतत्क्षेत्रं समासेन सविकारमुदाहृतम्
  en: >-
    Desire, aversion, pleasure, pain, the body as a whole, awareness and steadiness: this, briefly described, is the field with its changes.
  hi: >-
    इच्छा, द्वेष, सुख, दुःख, समूचा शरीर, चेतना और धैर्य: इस प्रकार यह क्षेत्र अपने विकारों सहित संक्षेप में बताया गया।
  words: |
    icchā | desire | इच्छा
    dveṣaḥ | aversion | द्वेष
    sukham | pleasure | सुख
    duḥkham | pain | दुःख
    saṅghātaḥ | the body as a whole | समूचा शरीर
    cetanā | awareness | चेतना
    dhṛtiḥ | steadiness | धैर्य
    etat | this | यह
    kṣetram | field | क्षेत्र
    samāsena | in brief | संक्षेप में
    sa-vikāram | with its changes | विकारों सहित
    udāhṛtam | has been described | बताया गया

- verse: 8
  speaker: Krishna
  lines:
    - अमानित्वमदम्भित्वमहिंसा क्षान्तिरार्जवम्
    - आचार्योपासनं शौचं स्थैर्यमात्मविनिग्रहः
  en: >-
    Freedom from pride, freedom from pretence, non-violence, patience, uprightness, service to the teacher, purity, steadiness and self-control.
  hi: >-
    अभिमान न होना, दिखावा न करना, अहिंसा, क्षमा, सरलता, गुरु की सेवा, पवित्रता, स्थिरता और आत्मसंयम।
  words: |
    amānitvam | freedom from pride | अभिमान न होना
    adambhitvam | freedom from pretence | दिखावा न करना
    ahiṃsā | non-violence | अहिंसा
    kṣāntiḥ | patience | क्षमा
    ārjavam | uprightness | सरलता
    ācārya-upāsanam | service to the teacher | गुरु की सेवा
    śaucam | purity | पवित्रता
    sthairyam | steadiness | स्थिरता
    ātma-vinigrahaḥ | self-control | आत्मसंयम

- verse: 9
  speaker: Krishna
  lines:
    - इन्द्रियार्थेषु वैराग्यमनहङ्कार एव च
    - जन्ममृत्युजराव्याधिदुःखदोषानुदर्शनम्
  en: >-
    Dispassion towards the objects of the senses, and freedom from ego; keeping in view the pain and harm in birth, death, old age and sickness.
  hi: >-
    इंद्रियों के विषयों में वैराग्य और अहंकार का न होना; जन्म, मृत्यु, बुढ़ापे और रोग में दुःख तथा दोष को बार-बार देखना।
  words: |
    indriya-artheṣu | towards the sense objects | इंद्रियों के विषयों में
    vairāgyam | dispassion | वैराग्य
    anahaṅkāraḥ | freedom from ego | अहंकार का न होना
    eva | also | भी
    ca | and | और
    janma-mṛtyu-jarā-vyādhi-duḥkha-doṣa-anudarśanam | finding birth, death, age, sickness painful, harmful | जन्म, मृत्यु, बुढ़ापे, रोग में दुःख-दोष देखना

- verse: 10
  speaker: Krishna
  lines:
    - असक्तिरनभिष्वङ्गः पुत्रदारगृहादिषु
    - नित्यं च समचित्तत्वमिष्टानिष्टोपपत्तिषु
  en: >-
    Freedom from attachment, not clinging to son, wife, home and the like, and constant evenness of mind whether what comes is welcome or unwelcome.
  hi: >-
    आसक्ति का न होना, पुत्र, पत्नी, घर आदि में ममता से न बँधना, और प्रिय या अप्रिय की प्राप्ति में चित्त का सदा सम रहना।
  words: |
    asaktiḥ | freedom from attachment | आसक्ति का न होना
    anabhiṣvaṅgaḥ | not clinging | ममता से न बँधना
    putra-dāra-gṛha-ādiṣu | to son, wife, home and the like | पुत्र, पत्नी, घर आदि में
    nityam | constantly | सदा
    ca | and | और
    sama-cittatvam | evenness of mind | चित्त का सम रहना
    iṣṭa-aniṣṭa-upapattiṣu | in welcome and unwelcome events | प्रिय और अप्रिय की प्राप्ति में

- verse: 11
  speaker: Krishna
  lines:
    - मयि चानन्ययोगेन भक्तिरव्यभिचारिणी
    - विविक्तदेशसेवित्वमरतिर्जनसंसदि
  en: >-
    Unswerving devotion to me through undivided yoga, seeking out solitary places, and taking no delight in crowds of people.
  hi: >-
    अनन्य योग से मुझमें अटल भक्ति, एकांत स्थान में रहने का स्वभाव और लोगों की भीड़ में रुचि न होना।
  words: |
    mayi | to me | मुझमें
    ca | and | और
    ananya-yogena | through undivided yoga | अनन्य योग से
    bhaktiḥ | devotion | भक्ति
    avyabhicāriṇī | unswerving | अटल
    vivikta-deśa-sevitvam | seeking out solitary places | एकांत स्थान में रहना
    aratiḥ | taking no delight | रुचि न होना
    jana-saṃsadi | in a crowd of people | लोगों की भीड़ में

- verse: 12
  speaker: Krishna
  lines:
    - अध्यात्मज्ञाननित्यत्वं तत्त्वज्ञानार्थदर्शनम्
    - एतज्ज्ञानमिति प्रोक्तमज्ञानं यदतोऽन्यथा
  en: >-
    Constancy in knowledge of the inner Self, and seeing the goal of knowing the truth: all this is declared to be knowledge. Whatever is contrary to it is ignorance.
  hi: >-
    अध्यात्म के ज्ञान में नित्य स्थित रहना और तत्त्वज्ञान के लक्ष्य को देखना: यह सब ज्ञान कहा गया है। जो इससे विपरीत है, वह अज्ञान है।
  words: |
    adhyātma-jñāna-nityatvam | constancy in knowledge of the inner Self | अध्यात्म के ज्ञान में नित्य स्थिति
    tattva-jñāna-artha-darśanam | seeing the goal of knowing the truth | तत्त्वज्ञान के लक्ष्य को देखना
    etat | this | यह
    jñānam | knowledge | ज्ञान
    iti | as | ऐसा
    proktam | is declared | कहा गया है
    ajñānam | ignorance | अज्ञान
    yat | whatever is | जो
    ataḥ | to this | इससे
    anyathā | contrary | विपरीत

- verse: 13
  speaker: Krishna
  lines:
    - ज्ञेयं यत्तत्प्रवक्ष्यामि यज्ज्ञात्वामृतमश्नुते
    - अनादिमत्परं ब्रह्म न सत्तन्नासदुच्यते
  en: >-
    I will tell you what is to be known, by knowing which one attains immortality. It is the supreme Brahman, without beginning. It is called neither being nor non-being.
  hi: >-
    जो जानने योग्य है और जिसे जानकर मनुष्य अमरता पाता है, उसे मैं बताऊँगा। वह अनादि परम ब्रह्म है; उसे न सत् कहा जाता है, न असत्।
  words: |
    jñeyam | to be known | जानने योग्य
    yat | which is | जो
    tat | that | उसे
    pravakṣyāmi | I will tell | बताऊँगा
    yat | which | जिसे
    jñātvā | having known | जानकर
    amṛtam | immortality | अमरता को
    aśnute | one attains | पाता है
    anādimat | without beginning | अनादि
    param | supreme | परम
    brahma | Brahman | ब्रह्म
    na | neither | न
    sat | being | सत्
    tat | it | वह
    na | nor | न
    asat | non-being | असत्
    ucyate | is called | कहा जाता है

- verse: 14
  speaker: Krishna
  lines:
    - सर्वतःपाणिपादं तत्सर्वतोऽक्षिशिरोमुखम्
    - सर्वतःश्रुतिमल्लोके सर्वमावृत्य तिष्ठति
  en: >-
    It has hands and feet everywhere, eyes, heads and faces everywhere, and ears everywhere. It abides in the world, enveloping all.
  hi: >-
    उसके हाथ-पैर सब ओर हैं, नेत्र, सिर और मुख सब ओर हैं, और कान भी सब ओर हैं। वह संसार में सबको व्याप्त करके स्थित है।
  words: |
    sarvataḥ-pāṇi-pādam | with hands and feet everywhere | सब ओर हाथ-पैर वाला
    tat | it | वह
    sarvataḥ-akṣi-śiraḥ-mukham | with eyes, heads and faces everywhere | सब ओर नेत्र, सिर, मुख वाला
    sarvataḥ-śrutimat | with ears everywhere | सब ओर कान वाला
    loke | in the world | संसार में
    sarvam | all | सबको
    āvṛtya | enveloping | व्याप्त करके
    tiṣṭhati | abides | स्थित है

- verse: 15
  speaker: Krishna
  lines:
    - सर्वेन्द्रियगुणाभासं सर्वेन्द्रियविवर्जितम्
    - असक्तं सर्वभृच्चैव निर्गुणं गुणभोक्तृ च
  en: >-
    It appears with the qualities of all the senses, yet has no senses at all. It is unattached, yet supports all. It is without the gunas, yet experiences the gunas.
  hi: >-
    वह सब इंद्रियों के गुणों से भासित होता है, फिर भी सब इंद्रियों से रहित है। वह आसक्तिरहित है, फिर भी सबको धारण करता है; निर्गुण है, फिर भी गुणों को भोगता है।
  words: |
    sarva-indriya-guṇa-ābhāsam | appearing with all the senses’ qualities | सब इंद्रियों के गुणों से भासित
    sarva-indriya-vivarjitam | without any of the senses | सब इंद्रियों से रहित
    asaktam | unattached | आसक्तिरहित
    sarva-bhṛt | supporting all | सबको धारण करने वाला
    ca | and | और
    eva | yet | फिर भी
    nirguṇam | without the gunas | निर्गुण
    guṇa-bhoktṛ | experiencing the gunas | गुणों को भोगने वाला
    ca | and | और

- verse: 16
  speaker: Krishna
  lines:
    - बहिरन्तश्च भूतानामचरं चरमेव च
    - सूक्ष्मत्वात्तदविज्ञेयं दूरस्थं चान्तिके च तत्
  en: >-
    It is outside and inside all beings; it is unmoving, and it also moves. It is too subtle to be known. It is far away, and it is near.
  hi: >-
    वह प्राणियों के बाहर भी है और भीतर भी; अचर भी है और चर भी। सूक्ष्म होने के कारण वह जानने में नहीं आता। वह दूर भी है और पास भी।
  words: |
    bahiḥ | outside | बाहर
    antaḥ | inside | भीतर
    ca | and | और
    bhūtānām | of beings | प्राणियों के
    acaram | unmoving | अचर
    caram | moving | चर
    eva | also | भी
    ca | and | और
    sūkṣmatvāt | because of its subtlety | सूक्ष्म होने के कारण
    tat | it | वह
    avijñeyam | cannot be known | जानने में नहीं आता
    dūra-stham | far away | दूर स्थित
    ca | and | और
    antike | near | पास में
    ca | and | भी
    tat | it | वह

- verse: 17
  speaker: Krishna
  lines:
    - अविभक्तं च भूतेषु विभक्तमिव च स्थितम्
    - भूतभर्तृ च तज्ज्ञेयं ग्रसिष्णु प्रभविष्णु च
  en: >-
    It is undivided, yet dwells in beings as if divided. It is to be known as that which sustains beings, swallows them and brings them forth.
  hi: >-
    वह अविभक्त है, फिर भी प्राणियों में बँटा हुआ-सा स्थित है। उसे प्राणियों का पालन करने वाला, उन्हें निगल लेने वाला और उत्पन्न करने वाला जानना चाहिए।
  words: |
    avibhaktam | undivided | अविभक्त
    ca | and | और
    bhūteṣu | in beings | प्राणियों में
    vibhaktam | divided | बँटा हुआ
    iva | as if | मानो
    ca | yet | फिर भी
    sthitam | dwelling | स्थित
    bhūta-bhartṛ | sustainer of beings | प्राणियों का पालन करने वाला
    ca | and | और
    tat | it | वह
    jñeyam | is to be known | जानने योग्य है
    grasiṣṇu | swallowing | निगलने वाला
    prabhaviṣṇu | bringing forth | उत्पन्न करने वाला
    ca | and | और

- verse: 18
  speaker: Krishna
  lines:
    - ज्योतिषामपि तज्ज्योतिस्तमसः परमुच्यते
    - ज्ञानं ज्ञेयं ज्ञानगम्यं हृदि सर्वस्य विष्ठितम्
  en: >-
    It is the light even of lights, and is said to be beyond darkness. It is knowledge, what is to be known, and what is reached through knowledge. It is seated in the heart of all.
  hi: >-
    वह ज्योतियों की भी ज्योति है और अंधकार से परे कहा जाता है। वह ज्ञान है, जानने योग्य है, ज्ञान से प्राप्त होता है और सबके हृदय में स्थित है।
  words: |
    jyotiṣām | of lights | ज्योतियों की
    api | even | भी
    tat | it | वह
    jyotiḥ | the light | ज्योति
    tamasaḥ | darkness | अंधकार से
    param | beyond | परे
    ucyate | is said to be | कहा जाता है
    jñānam | knowledge | ज्ञान
    jñeyam | what is to be known | जानने योग्य
    jñāna-gamyam | reached through knowledge | ज्ञान से प्राप्त होने वाला
    hṛdi | in the heart | हृदय में
    sarvasya | of all | सबके
    viṣṭhitam | seated | स्थित

- verse: 19
  speaker: Krishna
  lines:
    - इति क्षेत्रं तथा ज्ञानं ज्ञेयं चोक्तं समासतः
    - मद्भक्त एतद्विज्ञाय मद्भावायोपपद्यते
  en: >-
    So the field, knowledge and what is to be known have been told in brief. Understanding this, my devotee becomes fit for my state of being.
  hi: >-
    इस प्रकार क्षेत्र, ज्ञान और ज्ञेय संक्षेप में कहे गए। मेरा भक्त इसे समझकर मेरे स्वरूप को पाने के योग्य हो जाता है।
  words: |
    iti | thus | इस प्रकार
    kṣetram | the field | क्षेत्र
    tathā | and also | तथा
    jñānam | knowledge | ज्ञान
    jñeyam | what is to be known | जानने योग्य
    ca | and | और
    uktam | has been told | कहा गया
    samāsataḥ | in brief | संक्षेप में
    mat-bhaktaḥ | my devotee | मेरा भक्त
    etat | this | इसे
    vijñāya | having understood | समझकर
    mat-bhāvāya | for my state of being | मेरे स्वरूप के लिए
    upapadyate | becomes fit | योग्य हो जाता है

- verse: 20
  speaker: Krishna
  lines:
    - प्रकृतिं पुरुषं चैव विद्ध्यनादी उभावपि
    - विकारांश्च गुणांश्चैव विद्धि प्रकृतिसम्भवान्
  en: >-
    Know that nature and spirit are both without beginning. Know too that changes and the gunas are born of nature.
  hi: >-
    प्रकृति और पुरुष, दोनों को ही अनादि जानो, और विकारों तथा गुणों को प्रकृति से ही उत्पन्न जानो।
  words: |
    prakṛtim | nature | प्रकृति को
    puruṣam | spirit | पुरुष को
    ca | and | और
    eva | indeed | ही
    viddhi | know | जानो
    anādī | as without beginning | अनादि
    ubhau | both | दोनों को
    api | alike | ही
    vikārān | the changes | विकारों को
    ca | and | और
    guṇān | the gunas | गुणों को
    ca | and | तथा
    eva | indeed | ही
    viddhi | know | जानो
    prakṛti-sambhavān | as born of nature | प्रकृति से उत्पन्न

- verse: 21
  speaker: Krishna
  lines:
    - कार्यकरणकर्तृत्वे हेतुः प्रकृतिरुच्यते
    - पुरुषः सुखदुःखानां भोक्तृत्वे हेतुरुच्यते
  en: >-
    Nature is said to be the cause in producing effects and instruments. Spirit is said to be the cause in experiencing pleasures and pains.
  hi: >-
    कार्य और करण को उत्पन्न करने में प्रकृति हेतु कही जाती है, और सुख-दुःखों को भोगने में पुरुष हेतु कहा जाता है।
  words: |
    kārya-karaṇa-kartṛtve | in producing effects and instruments | कार्य और करण की उत्पत्ति में
    hetuḥ | the cause | हेतु
    prakṛtiḥ | nature | प्रकृति
    ucyate | is said to be | कही जाती है
    puruṣaḥ | spirit | पुरुष
    sukha-duḥkhānām | of pleasures and pains | सुख-दुःखों के
    bhoktṛtve | in the experiencing | भोगने में
    hetuḥ | the cause | हेतु
    ucyate | is said to be | कहा जाता है

- verse: 22
  speaker: Krishna
  lines:
    - पुरुषः प्रकृतिस्थो हि भुङ्क्ते प्रकृतिजान्गुणान्
    - कारणं गुणसङ्गोऽस्य सदसद्योनिजन्मसु
  en: >-
    For spirit, dwelling in nature, experiences the gunas born of nature. Attachment to the gunas is the cause of its births in good and bad wombs.
  hi: >-
    क्योंकि प्रकृति में स्थित पुरुष प्रकृति से उत्पन्न गुणों को भोगता है। गुणों में आसक्ति ही अच्छी और बुरी योनियों में उसके जन्म का कारण है।
  words: |
    puruṣaḥ | spirit | पुरुष
    prakṛti-sthaḥ | dwelling in nature | प्रकृति में स्थित
    hi | for | क्योंकि
    bhuṅkte | experiences | भोगता है
    prakṛti-jān | born of nature | प्रकृति से उत्पन्न
    guṇān | the gunas | गुणों को
    kāraṇam | the cause | कारण
    guṇa-saṅgaḥ | attachment to the gunas | गुणों में आसक्ति
    asya | its | इसके
    sat-asat-yoni-janmasu | in births in good and bad wombs | अच्छी-बुरी योनियों में जन्म लेने में

- verse: 23
  speaker: Krishna
  lines:
    - उपद्रष्टानुमन्ता च भर्ता भोक्ता महेश्वरः
    - परमात्मेति चाप्युक्तो देहेऽस्मिन्पुरुषः परः
  en: >-
    The supreme spirit in this body is called the witness, the one who consents, the sustainer, the experiencer, the great Lord, and also the supreme Self.
  hi: >-
    इस शरीर में स्थित परम पुरुष साक्षी, अनुमति देने वाला, पालन करने वाला, भोक्ता, महेश्वर और परमात्मा भी कहा गया है।
  words: |
    upadraṣṭā | the witness | साक्षी
    anumantā | the one who consents | अनुमति देने वाला
    ca | and | और
    bhartā | the sustainer | पालन करने वाला
    bhoktā | the experiencer | भोक्ता
    mahā-īśvaraḥ | the great Lord | महेश्वर
    parama-ātmā | the supreme Self | परमात्मा
    iti | thus | ऐसा
    ca | and | और
    api | also | भी
    uktaḥ | is called | कहा गया है
    dehe | in the body | शरीर में
    asmin | in this | इस
    puruṣaḥ | spirit | पुरुष
    paraḥ | supreme | परम

- verse: 24
  speaker: Krishna
  lines:
    - य एवं वेत्ति पुरुषं प्रकृतिं च गुणैः सह
    - सर्वथा वर्तमानोऽपि न स भूयोऽभिजायते
  en: >-
    Whoever has this knowledge of spirit, and of nature with its gunas, is not born again, whatever his way of life.
  hi: >-
    जो इस प्रकार पुरुष को और गुणों सहित प्रकृति को जानता है, वह चाहे जिस प्रकार रहे, फिर जन्म नहीं लेता।
  words: |
    yaḥ | whoever | जो
    evam | in this way | इस प्रकार
    vetti | knows | जानता है
    puruṣam | spirit | पुरुष को
    prakṛtim | nature | प्रकृति को
    ca | and | और
    guṇaiḥ | with the gunas | गुणों के
    saha | together | साथ
    sarvathā | in whatever way | किसी भी प्रकार से
    vartamānaḥ | living | रहता हुआ
    api | even though | भी
    na | not | नहीं
    saḥ | he | वह
    bhūyaḥ | again | फिर
    abhijāyate | is born | जन्म लेता

- verse: 25
  speaker: Krishna
  lines:
    - ध्यानेनात्मनि पश्यन्ति केचिदात्मानमात्मना
    - अन्ये साङ्ख्येन योगेन कर्मयोगेन चापरे
  en: >-
    Through meditation some see the Self in themselves by means of the mind. Others do so through the yoga of Sankhya, and still others through the yoga of action.
  hi: >-
    कुछ लोग ध्यान के द्वारा मन से अपने भीतर आत्मा को देखते हैं, दूसरे सांख्ययोग के द्वारा, और कुछ अन्य कर्मयोग के द्वारा।
  words: |
    dhyānena | through meditation | ध्यान के द्वारा
    ātmani | in themselves | अपने भीतर
    paśyanti | see | देखते हैं
    kecit | some | कुछ लोग
    ātmānam | the Self | आत्मा को
    ātmanā | by the mind | मन से
    anye | others | दूसरे
    sāṅkhyena | through Sankhya | सांख्य
    yogena | through the yoga | योग के द्वारा
    karma-yogena | through the yoga of action | कर्मयोग के द्वारा
    ca | and | और
    apare | still others | कुछ अन्य

- verse: 26
  speaker: Krishna
  lines:
    - अन्ये त्वेवमजानन्तः श्रुत्वान्येभ्य उपासते
    - तेऽपि चातितरन्त्येव मृत्युं श्रुतिपरायणाः
  en: >-
    But others, not knowing it in this way, hear of it from other people and worship. Devoted to what they have heard, they too surely cross beyond death.
  hi: >-
    परंतु कुछ लोग इस प्रकार न जानते हुए दूसरों से सुनकर उपासना करते हैं। सुने हुए में निष्ठा रखने वाले वे भी मृत्यु को अवश्य पार कर जाते हैं।
  words: |
    anye | others | दूसरे लोग
    tu | but | परंतु
    evam | in this way | इस प्रकार
    ajānantaḥ | not knowing | न जानते हुए
    śrutvā | having heard | सुनकर
    anyebhyaḥ | from others | दूसरों से
    upāsate | worship | उपासना करते हैं
    te | they | वे
    api | too | भी
    ca | and | और
    atitaranti | cross beyond | पार कर जाते हैं
    eva | surely | अवश्य
    mṛtyum | death | मृत्यु को
    śruti-parāyaṇāḥ | devoted to what they hear | सुने हुए में निष्ठावान

- verse: 27
  speaker: Krishna
  lines:
    - यावत्सञ्जायते किञ्चित्सत्त्वं स्थावरजङ्गमम्
    - क्षेत्रक्षेत्रज्ञसंयोगात्तद्विद्धि भरतर्षभ
  en: >-
    Whatever being is born, unmoving or moving, know that it comes from the union of the field and the knower of the field, best of the Bharatas.
  hi: >-
    हे भरतश्रेष्ठ, जो भी कोई अचर या चर प्राणी उत्पन्न होता है, उसे क्षेत्र और क्षेत्रज्ञ के संयोग से उत्पन्न जानो।
  words: |
    yāvat | whatever | जितना भी
    sañjāyate | is born | उत्पन्न होता है
    kiñcit | any | कोई
    sattvam | being | प्राणी
    sthāvara-jaṅgamam | unmoving or moving | अचर या चर
    kṣetra-kṣetrajña-saṃyogāt | from the union of field and knower | क्षेत्र और क्षेत्रज्ञ के संयोग से
    tat | that | उसे
    viddhi | know | जानो
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)

- verse: 28
  speaker: Krishna
  lines:
    - समं सर्वेषु भूतेषु तिष्ठन्तं परमेश्वरम्
    - विनश्यत्स्वविनश्यन्तं यः पश्यति स पश्यति
  en: >-
    The supreme Lord dwells equally in all beings and does not perish when they perish. Whoever sees this truly sees.
  hi: >-
    जो परमेश्वर को सब प्राणियों में समान रूप से स्थित और उनके नष्ट होने पर भी नष्ट न होता हुआ देखता है, वही वास्तव में देखता है।
  words: |
    samam | equally | समान रूप से
    sarveṣu | in all | सब
    bhūteṣu | in beings | प्राणियों में
    tiṣṭhantam | dwelling | स्थित
    parama-īśvaram | the supreme Lord | परमेश्वर को
    vinaśyatsu | in those that perish | नष्ट होते हुओं में
    avinaśyantam | not perishing | नष्ट न होते हुए
    yaḥ | whoever | जो
    paśyati | sees | देखता है
    saḥ | that one | वही
    paśyati | truly sees | वास्तव में देखता है

- verse: 29
  speaker: Krishna
  lines:
    - समं पश्यन्हि सर्वत्र समवस्थितमीश्वरम्
    - न हिनस्त्यात्मनात्मानं ततो याति परां गतिम्
  en: >-
    For one who sees the same Lord present everywhere alike does not bring harm on the Self by his own doing, and so he reaches the highest goal.
  hi: >-
    क्योंकि सर्वत्र एक-से स्थित ईश्वर को समान देखता हुआ वह स्वयं अपनी आत्मा की हानि नहीं करता, इसलिए परम गति को प्राप्त होता है।
  words: |
    samam | the same | समान
    paśyan | seeing | देखता हुआ
    hi | for | क्योंकि
    sarvatra | everywhere | सर्वत्र
    samavasthitam | present alike | एक-से स्थित
    īśvaram | the Lord | ईश्वर को
    na | not | नहीं
    hinasti | he harms | हानि पहुँचाता
    ātmanā | by himself | अपने द्वारा
    ātmānam | the Self | आत्मा को
    tataḥ | therefore | इसलिए
    yāti | he reaches | प्राप्त होता है
    parām | highest | परम
    gatim | goal | गति को

- verse: 30
  speaker: Krishna
  lines:
    - प्रकृत्यैव च कर्माणि क्रियमाणानि सर्वशः
    - यः पश्यति तथात्मानमकर्तारं स पश्यति
  en: >-
    And whoever sees that actions are in every way done by nature alone, and that the Self is not the doer, truly sees.
  hi: >-
    और जो देखता है कि कर्म सब प्रकार से प्रकृति के द्वारा ही किए जा रहे हैं तथा आत्मा कर्ता नहीं है, वही वास्तव में देखता है।
  words: |
    prakṛtyā | by nature | प्रकृति के द्वारा
    eva | alone | ही
    ca | and | और
    karmāṇi | actions | कर्मों को
    kriyamāṇāni | being done | किए जाते हुए
    sarvaśaḥ | in every way | सब प्रकार से
    yaḥ | whoever | जो
    paśyati | sees | देखता है
    tathā | and likewise | तथा
    ātmānam | the Self | आत्मा को
    akartāram | as not the doer | अकर्ता
    saḥ | that one | वही
    paśyati | truly sees | वास्तव में देखता है

- verse: 31
  speaker: Krishna
  lines:
    - यदा भूतपृथग्भावमेकस्थमनुपश्यति
    - तत एव च विस्तारं ब्रह्म सम्पद्यते तदा
  en: >-
    When one sees the diversity of beings as resting in the One, and as spreading out from that alone, then one attains Brahman.
  hi: >-
    जब मनुष्य प्राणियों की भिन्नता को एक में ही स्थित और उसी से सबका विस्तार देखता है, तब वह ब्रह्म को प्राप्त हो जाता है।
  words: |
    yadā | when | जब
    bhūta-pṛthak-bhāvam | the diversity of beings | प्राणियों की भिन्नता को
    eka-stham | resting in the One | एक में स्थित
    anupaśyati | one sees | देखता है
    tataḥ | from that | उससे
    eva | alone | ही
    ca | and | और
    vistāram | the spreading out | विस्तार को
    brahma | Brahman | ब्रह्म को
    sampadyate | one attains | प्राप्त होता है
    tadā | then | तब

- verse: 32
  speaker: Krishna
  lines:
    - अनादित्वान्निर्गुणत्वात्परमात्मायमव्ययः
    - शरीरस्थोऽपि कौन्तेय न करोति न लिप्यते
  en: >-
    Because it is without beginning and without gunas, this imperishable supreme Self neither acts nor is stained, son of Kunti, though it dwells in the body.
  hi: >-
    हे कुंतीपुत्र, अनादि और निर्गुण होने के कारण यह अविनाशी परमात्मा शरीर में रहते हुए भी न कुछ करता है, न लिप्त होता है।
  words: |
    anāditvāt | because it is without beginning | अनादि होने के कारण
    nirguṇatvāt | because it is without gunas | निर्गुण होने के कारण
    parama-ātmā | supreme Self | परमात्मा
    ayam | this | यह
    avyayaḥ | imperishable | अविनाशी
    śarīra-sthaḥ | dwelling in the body | शरीर में स्थित
    api | though | भी
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    na | neither | न
    karoti | acts | करता है
    na | nor | न
    lipyate | is stained | लिप्त होता है

- verse: 33
  speaker: Krishna
  lines:
    - यथा सर्वगतं सौक्ष्म्यादाकाशं नोपलिप्यते
    - सर्वत्रावस्थितो देहे तथात्मा नोपलिप्यते
  en: >-
    As space, which pervades everything, is too subtle to be stained, so the Self, present everywhere in the body, is not stained.
  hi: >-
    जैसे सर्वव्यापी आकाश सूक्ष्म होने के कारण लिप्त नहीं होता, वैसे ही शरीर में सर्वत्र स्थित आत्मा लिप्त नहीं होती।
  words: |
    yathā | as | जैसे
    sarva-gatam | all-pervading | सर्वव्यापी
    saukṣmyāt | because of its subtlety | सूक्ष्म होने के कारण
    ākāśam | space | आकाश
    na | not | नहीं
    upalipyate | is stained | लिप्त होता
    sarvatra | everywhere | सर्वत्र
    avasthitaḥ | present | स्थित
    dehe | in the body | शरीर में
    tathā | so | वैसे ही
    ātmā | the Self | आत्मा
    na | not | नहीं
    upalipyate | is stained | लिप्त होती

- verse: 34
  speaker: Krishna
  lines:
    - यथा प्रकाशयत्येकः कृत्स्नं लोकमिमं रविः
    - क्षेत्रं क्षेत्री तथा कृत्स्नं प्रकाशयति भारत
  en: >-
    As the one sun lights up this whole world, so the owner of the field lights up the whole field, Bharata.
  hi: >-
    हे भारत, जैसे एक ही सूर्य इस सारे लोक को प्रकाशित करता है, वैसे ही क्षेत्र का स्वामी सारे क्षेत्र को प्रकाशित करता है।
  words: |
    yathā | as | जैसे
    prakāśayati | lights up | प्रकाशित करता है
    ekaḥ | one | एक
    kṛtsnam | whole | सारे
    lokam | world | लोक को
    imam | this | इस
    raviḥ | sun | सूर्य
    kṣetram | the field | क्षेत्र को
    kṣetrī | the owner of the field | क्षेत्र का स्वामी
    tathā | so | वैसे ही
    kṛtsnam | whole | सारे
    prakāśayati | lights up | प्रकाशित करता है
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 35
  speaker: Krishna
  lines:
    - क्षेत्रक्षेत्रज्ञयोरेवमन्तरं ज्ञानचक्षुषा
    - भूतप्रकृतिमोक्षं च ये विदुर्यान्ति ते परम्
  en: >-
    Those who in this way know, with the eye of knowledge, the difference between the field and the knower of the field, and the liberation of beings from nature, reach the Supreme.
  hi: >-
    जो इस प्रकार ज्ञान के नेत्र से क्षेत्र और क्षेत्रज्ञ के भेद को तथा प्रकृति से प्राणियों के मोक्ष को जानते हैं, वे परम को प्राप्त होते हैं।
  words: |
    kṣetra-kṣetrajñayoḥ | between the field and its knower | क्षेत्र और क्षेत्रज्ञ के
    evam | in this way | इस प्रकार
    antaram | the difference | भेद को
    jñāna-cakṣuṣā | with the eye of knowledge | ज्ञान के नेत्र से
    bhūta-prakṛti-mokṣam | the liberation of beings from nature | प्रकृति से प्राणियों के मोक्ष को
    ca | and | तथा
    ye | those who | जो
    viduḥ | know | जानते हैं
    yānti | reach | प्राप्त होते हैं
    te | they | वे
    param | the Supreme | परम को
