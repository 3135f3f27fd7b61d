- verse: 1
  speaker: Krishna
  lines:
    - इदं तु ते गुह्यतमं प्रवक्ष्याम्यनसूयवे
    - ज्ञानं विज्ञानसहितं यज्ज्ञात्वा मोक्ष्यसेऽशुभात्
  en: >-
    To you, who do not find fault, I will now tell this deepest secret: knowledge together with realisation. Knowing it, you will be freed from evil.
  hi: >-
    तुम दोष नहीं ढूँढ़ते; अब मैं तुम्हें विज्ञान सहित यह परम गोपनीय ज्ञान बताऊँगा, जिसे जानकर तुम अशुभ से मुक्त हो जाओगे।
  words: |
    idam | this | यह
    tu | now | अब
    te | to you | तुम्हें
    guhyatamam | most secret | परम गोपनीय
    pravakṣyāmi | I will tell | मैं बताऊँगा
    anasūyave | to one not finding fault | दोष न ढूँढ़ने वाले को
    jñānam | knowledge | ज्ञान
    vijñāna-sahitam | together with realisation | विज्ञान सहित
    yat | which | जिसे
    jñātvā | having known | जानकर
    mokṣyase | you will be freed | तुम मुक्त हो जाओगे
    aśubhāt | from evil | अशुभ से

- verse: 2
  speaker: Krishna
  lines:
    - राजविद्या राजगुह्यं पवित्रमिदमुत्तमम्
    - प्रत्यक्षावगमं धर्म्यं सुसुखं कर्तुमव्ययम्
  en: >-
    This is the king of all learning, the king of secrets and the highest purifier. It is known by direct experience, true to dharma, very easy to practise and imperishable.
  hi: >-
    यह विद्याओं का राजा, रहस्यों का राजा और पवित्र करने वालों में सबसे उत्तम है। यह प्रत्यक्ष अनुभव में आने वाला, धर्म के अनुकूल, आचरण में बहुत सुगम और अविनाशी है।
  words: |
    rāja-vidyā | the king of all learning | विद्याओं का राजा
    rāja-guhyam | the king of secrets | रहस्यों का राजा
    pavitram | purifier | पवित्र करने वाला
    idam | this | यह
    uttamam | highest | सबसे उत्तम
    pratyakṣa-avagamam | known by direct experience | प्रत्यक्ष अनुभव में आने वाला
    dharmyam | true to dharma | धर्म के अनुकूल
    su-sukham | very easy | बहुत सुगम
    kartum | to practise | करने में
    avyayam | imperishable | अविनाशी

- verse: 3
  speaker: Krishna
  lines:
    - अश्रद्दधानाः पुरुषा धर्मस्यास्य परन्तप
    - अप्राप्य मां निवर्तन्ते मृत्युसंसारवर्त्मनि
  en: >-
    People who have no faith in this dharma do not reach me, scorcher of foes. They return to the path of death and rebirth.
  hi: >-
    हे परंतप, इस धर्म में श्रद्धा न रखने वाले मनुष्य मुझे न पाकर मृत्युरूप संसार के मार्ग में लौट आते हैं।
  words: |
    aśraddadhānāḥ | having no faith | श्रद्धा न रखने वाले
    puruṣāḥ | people | मनुष्य
    dharmasya | in dharma | धर्म में
    asya | this | इस
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)
    aprāpya | without reaching | न पाकर
    mām | me | मुझे
    nivartante | return | लौट आते हैं
    mṛtyu-saṃsāra-vartmani | to the path of death and rebirth | मृत्युरूप संसार के मार्ग में

- verse: 4
  speaker: Krishna
  lines:
    - मया ततमिदं सर्वं जगदव्यक्तमूर्तिना
    - मत्स्थानि सर्वभूतानि न चाहं तेष्ववस्थितः
  en: >-
    I pervade this whole world in my unmanifest form. All beings dwell in me, but I do not dwell in them.
  hi: >-
    यह सारा जगत मेरे अव्यक्त स्वरूप से व्याप्त है। सब प्राणी मुझमें स्थित हैं, पर मैं उनमें स्थित नहीं हूँ।
  words: |
    mayā | by me | मुझसे
    tatam | is pervaded | व्याप्त है
    idam | this | यह
    sarvam | whole | सारा
    jagat | world | जगत
    avyakta-mūrtinā | by one of unmanifest form | अव्यक्त स्वरूप वाले से
    mat-sthāni | dwelling in me | मुझमें स्थित
    sarva-bhūtāni | all beings | सब प्राणी
    na | not | नहीं
    ca | but | पर
    aham | I | मैं
    teṣu | in them | उनमें
    avasthitaḥ | dwelling | स्थित

- verse: 5
  speaker: Krishna
  lines:
    - न च मत्स्थानि भूतानि पश्य मे योगमैश्वरम्
    - भूतभृन्न च भूतस्थो ममात्मा भूतभावनः
  en: >-
    And yet beings do not dwell in me. See my sovereign yoga! My Self brings beings into existence and sustains them, yet does not dwell in them.
  hi: >-
    और प्राणी मुझमें स्थित भी नहीं हैं। मेरे ईश्वरीय योग को देखो! मेरी आत्मा प्राणियों को उत्पन्न करती है और उन्हें धारण करती है, फिर भी उनमें स्थित नहीं है।
  words: |
    na | not | नहीं
    ca | and yet | और
    mat-sthāni | dwelling in me | मुझमें स्थित
    bhūtāni | beings | प्राणी
    paśya | see | देखो
    me | my | मेरे
    yogam | yoga | योग को
    aiśvaram | sovereign | ईश्वरीय
    bhūta-bhṛt | sustaining beings | प्राणियों को धारण करने वाली
    na | not | नहीं
    ca | yet | फिर भी
    bhūta-sthaḥ | dwelling in beings | प्राणियों में स्थित
    mama | my | मेरी
    ātmā | Self | आत्मा
    bhūta-bhāvanaḥ | bringing beings into existence | प्राणियों को उत्पन्न करने वाली

- verse: 6
  speaker: Krishna
  lines:
    - यथाकाशस्थितो नित्यं वायुः सर्वत्रगो महान्
    - तथा सर्वाणि भूतानि मत्स्थानीत्युपधारय
  en: >-
    The great wind goes everywhere, yet always stays within space. Understand that all beings dwell in me in the same way.
  hi: >-
    जैसे सब जगह बहने वाली महान वायु सदा आकाश में ही स्थित रहती है, वैसे ही सब प्राणी मुझमें स्थित हैं, ऐसा समझो।
  words: |
    yathā | just as | जैसे
    ākāśa-sthitaḥ | staying within space | आकाश में स्थित
    nityam | always | सदा
    vāyuḥ | the wind | वायु
    sarvatra-gaḥ | going everywhere | सब जगह बहने वाली
    mahān | great | महान
    tathā | in the same way | वैसे ही
    sarvāṇi | all | सब
    bhūtāni | beings | प्राणी
    mat-sthāni | dwelling in me | मुझमें स्थित
    iti | thus | ऐसा
    upadhāraya | understand | समझो

- verse: 7
  speaker: Krishna
  lines:
    - सर्वभूतानि कौन्तेय प्रकृतिं यान्ति मामिकाम्
    - कल्पक्षये पुनस्तानि कल्पादौ विसृजाम्यहम्
  en: >-
    At the end of an aeon, son of Kunti, all beings pass into my nature. At the beginning of an aeon I send them forth again.
  hi: >-
    हे कुंतीपुत्र, कल्प के अंत में सब प्राणी मेरी प्रकृति में लीन हो जाते हैं, और कल्प के आरंभ में मैं उन्हें फिर रचता हूँ।
  words: |
    sarva-bhūtāni | all beings | सब प्राणी
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    prakṛtim | into nature | प्रकृति को
    yānti | pass | प्राप्त होते हैं
    māmikām | my | मेरी
    kalpa-kṣaye | at an aeon’s end | कल्प के अंत में
    punaḥ | again | फिर
    tāni | them | उन्हें
    kalpa-ādau | at an aeon’s beginning | कल्प के आरंभ में
    visṛjāmi | send forth | रचता हूँ
    aham | I | मैं

- verse: 8
  speaker: Krishna
  lines:
    - प्रकृतिं स्वामवष्टभ्य विसृजामि पुनः पुनः
    - भूतग्राममिमं कृत्स्नमवशं प्रकृतेर्वशात्
  en: >-
    Taking hold of my own nature, I send forth again and again this whole multitude of beings, helpless under nature’s power.
  hi: >-
    अपनी प्रकृति को वश में करके मैं इस समस्त प्राणी-समुदाय को बार-बार रचता हूँ, जो प्रकृति के अधीन होने से विवश है।
  words: |
    prakṛtim | nature | प्रकृति को
    svām | my own | अपनी
    avaṣṭabhya | taking hold of | वश में करके
    visṛjāmi | I send forth | मैं रचता हूँ
    punaḥ | again | फिर
    punaḥ | and again | और फिर
    bhūta-grāmam | multitude of beings | प्राणी-समुदाय को
    imam | this | इस
    kṛtsnam | whole | समस्त
    avaśam | helpless | विवश
    prakṛteḥ | of nature | प्रकृति के
    vaśāt | because of the power | अधीन होने से

- verse: 9
  speaker: Krishna
  lines:
    - न च मां तानि कर्माणि निबध्नन्ति धनञ्जय
    - उदासीनवदासीनमसक्तं तेषु कर्मसु
  en: >-
    And those actions do not bind me, Dhananjaya. I remain like one who sits apart, unattached to those actions.
  hi: >-
    और हे धनंजय, वे कर्म मुझे नहीं बाँधते। मैं उन कर्मों में अनासक्त रहकर उदासीन की भाँति स्थित रहता हूँ।
  words: |
    na | not | नहीं
    ca | and | और
    mām | me | मुझे
    tāni | those | वे
    karmāṇi | actions | कर्म
    nibadhnanti | bind | बाँधते हैं
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)
    udāsīna-vat | like one who sits apart | उदासीन की भाँति
    āsīnam | remaining | स्थित
    asaktam | unattached | अनासक्त
    teṣu | to those | उन
    karmasu | to actions | कर्मों में

- verse: 10
  speaker: Krishna
  lines:
    - मयाध्यक्षेण प्रकृतिः सूयते सचराचरम्
    - हेतुनानेन कौन्तेय जगद्विपरिवर्तते
  en: >-
    With me as overseer, nature gives birth to all that moves and all that does not. For this reason, son of Kunti, the world keeps turning.
  hi: >-
    मेरी अध्यक्षता में प्रकृति समस्त चर और अचर को जन्म देती है। हे कुंतीपुत्र, इसी कारण जगत का चक्र घूमता रहता है।
  words: |
    mayā | with me | मुझ
    adhyakṣeṇa | as overseer | अध्यक्ष के द्वारा
    prakṛtiḥ | nature | प्रकृति
    sūyate | gives birth to | जन्म देती है
    sa-cara-acaram | the moving and the unmoving | समस्त चर और अचर को
    hetunā | for the reason | कारण से
    anena | this | इस
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    jagat | the world | जगत
    viparivartate | keeps turning | घूमता रहता है

- verse: 11
  speaker: Krishna
  lines:
    - अवजानन्ति मां मूढा मानुषीं तनुमाश्रितम्
    - परं भावमजानन्तो मम भूतमहेश्वरम्
  en: >-
    The deluded look down on me when I take a human body, not knowing my higher being as the great Lord of beings.
  hi: >-
    जब मैं मनुष्य का शरीर धारण करता हूँ, तब मूढ़ लोग मुझे तुच्छ समझते हैं। वे मेरे इस परम भाव को नहीं जानते कि मैं प्राणियों का महान ईश्वर हूँ।
  words: |
    avajānanti | look down on | तुच्छ समझते हैं
    mām | me | मुझे
    mūḍhāḥ | the deluded | मूढ़ लोग
    mānuṣīm | human | मनुष्य का
    tanum | a body | शरीर
    āśritam | having taken | धारण किए हुए को
    param | higher | परम
    bhāvam | being | भाव को
    ajānantaḥ | not knowing | न जानते हुए
    mama | my | मेरे
    bhūta-mahā-īśvaram | the great Lord of beings | प्राणियों के महान ईश्वररूप

- verse: 12
  speaker: Krishna
  lines:
    - मोघाशा मोघकर्माणो मोघज्ञाना विचेतसः
    - राक्षसीमासुरीं चैव प्रकृतिं मोहिनीं श्रिताः
  en: >-
    Their hopes are vain, their actions vain, their knowledge vain. Lacking sense, they have taken on a fiendish and demonic nature that deludes them.
  hi: >-
    उनकी आशाएँ व्यर्थ हैं, कर्म व्यर्थ हैं और ज्ञान व्यर्थ है। वे विवेकहीन लोग मोह में डालने वाली राक्षसी और आसुरी प्रकृति का ही आश्रय लिए रहते हैं।
  words: |
    mogha-āśāḥ | of vain hopes | व्यर्थ आशा वाले
    mogha-karmāṇaḥ | of vain actions | व्यर्थ कर्म वाले
    mogha-jñānāḥ | of vain knowledge | व्यर्थ ज्ञान वाले
    vicetasaḥ | lacking sense | विवेकहीन
    rākṣasīm | fiendish | राक्षसी
    āsurīm | demonic | आसुरी
    ca | and | और
    eva | indeed | ही
    prakṛtim | a nature | प्रकृति का
    mohinīm | deluding | मोह में डालने वाली
    śritāḥ | having taken on | आश्रय लिए हुए

- verse: 13
  speaker: Krishna
  lines:
    - महात्मानस्तु मां पार्थ दैवीं प्रकृतिमाश्रिताः
    - भजन्त्यनन्यमनसो ज्ञात्वा भूतादिमव्ययम्
  en: >-
    But great souls, Partha, who abide in the divine nature, know me as the imperishable source of beings and worship me with undivided minds.
  hi: >-
    परंतु हे पार्थ, दैवी प्रकृति का आश्रय लेने वाले महात्मा मुझे प्राणियों का अविनाशी आदिकारण जानकर अनन्य मन से भजते हैं।
  words: |
    mahā-ātmānaḥ | great souls | महात्मा
    tu | but | परंतु
    mām | me | मुझे
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    daivīm | divine | दैवी
    prakṛtim | nature | प्रकृति का
    āśritāḥ | abiding in | आश्रय लेने वाले
    bhajanti | worship | भजते हैं
    ananya-manasaḥ | with undivided minds | अनन्य मन वाले
    jñātvā | having known | जानकर
    bhūta-ādim | as the source of beings | प्राणियों का आदिकारण
    avyayam | imperishable | अविनाशी

- verse: 14
  speaker: Krishna
  lines:
    - सततं कीर्तयन्तो मां यतन्तश्च दृढव्रताः
    - नमस्यन्तश्च मां भक्त्या नित्ययुक्ता उपासते
  en: >-
    Always singing my praise, striving, firm in their vows, and bowing to me with devotion, they worship me, ever steadfast in yoga.
  hi: >-
    वे दृढ़ व्रत वाले निरंतर मेरा कीर्तन करते हुए, प्रयत्न करते हुए और भक्ति से मुझे प्रणाम करते हुए, सदा योगयुक्त रहकर मेरी उपासना करते हैं।
  words: |
    satatam | always | निरंतर
    kīrtayantaḥ | praising | कीर्तन करते हुए
    mām | me | मेरा
    yatantaḥ | striving | प्रयत्न करते हुए
    ca | and | और
    dṛḍha-vratāḥ | firm in their vows | दृढ़ व्रत वाले
    namasyantaḥ | bowing | प्रणाम करते हुए
    ca | and | और
    mām | to me | मुझे
    bhaktyā | with devotion | भक्ति से
    nitya-yuktāḥ | ever steadfast in yoga | सदा योगयुक्त
    upāsate | they worship | उपासना करते हैं

- verse: 15
  speaker: Krishna
  lines:
    - ज्ञानयज्ञेन चाप्यन्ये यजन्तो मामुपासते
    - एकत्वेन पृथक्त्वेन बहुधा विश्वतोमुखम्
  en: >-
    And others, offering the sacrifice of knowledge, also worship me, whose faces are on all sides: as one, as distinct, and in many ways.
  hi: >-
    और दूसरे लोग भी ज्ञानयज्ञ से पूजन करते हुए मुझे, जिसके मुख सब ओर हैं, एक मानकर, पृथक मानकर और अनेक प्रकार से भजते हैं।
  words: |
    jñāna-yajñena | with the sacrifice of knowledge | ज्ञानयज्ञ से
    ca | and | और
    api | also | भी
    anye | others | दूसरे लोग
    yajantaḥ | making offering | पूजन करते हुए
    mām | me | मेरी
    upāsate | worship | उपासना करते हैं
    ekatvena | as one | एकत्व भाव से
    pṛthaktvena | as distinct | पृथक भाव से
    bahudhā | in many ways | अनेक प्रकार से
    viśvataḥ-mukham | facing every direction | सब ओर मुख वाले की

- verse: 16
  speaker: Krishna
  lines:
    - अहं क्रतुरहं यज्ञः स्वधाहमहमौषधम्
    - मन्त्रोऽहमहमेवाज्यमहमग्निरहं हुतम्
  en: >-
    I am the rite, I am the sacrifice, I am the offering to the ancestors, I am the herb. I am the mantra, I myself am the clarified butter, I am the fire, and I am the oblation.
  hi: >-
    मैं क्रतु हूँ, मैं यज्ञ हूँ, मैं पितरों को अर्पित स्वधा हूँ, मैं औषधि हूँ। मैं मंत्र हूँ, मैं ही घी हूँ, मैं अग्नि हूँ और मैं आहुति हूँ।
  words: |
    aham | I | मैं
    kratuḥ | the rite | क्रतु (वैदिक अनुष्ठान)
    aham | I | मैं
    yajñaḥ | the sacrifice | यज्ञ
    svadhā | the offering to the ancestors | पितरों को अर्पित अन्न
    aham | I | मैं
    aham | I | मैं
    auṣadham | the herb | औषधि
    mantraḥ | the mantra | मंत्र
    aham | I | मैं
    aham | I | मैं
    eva | myself | ही
    ājyam | the clarified butter | घी
    aham | I | मैं
    agniḥ | the fire | अग्नि
    aham | I | मैं
    hutam | the oblation | आहुति

- verse: 17
  speaker: Krishna
  lines:
    - पिताहमस्य जगतो माता धाता पितामहः
    - वेद्यं पवित्रमोङ्कार ऋक्साम यजुरेव च
  en: >-
    I am the father of this world, its mother, its sustainer and its grandfather. I am what is to be known, the purifier, the syllable Om, and also the Rig, Sama and Yajur Vedas.
  hi: >-
    मैं इस जगत का पिता, माता, धारण करने वाला और पितामह हूँ। मैं जानने योग्य तत्त्व, पवित्र करने वाला और ओंकार हूँ, तथा ऋग्वेद, सामवेद और यजुर्वेद भी हूँ।
  words: |
    pitā | the father | पिता
    aham | I | मैं
    asya | of this | इस
    jagataḥ | of the world | जगत का
    mātā | the mother | माता
    dhātā | the sustainer | धारण करने वाला
    pitāmahaḥ | the grandfather | पितामह
    vedyam | what is to be known | जानने योग्य
    pavitram | the purifier | पवित्र करने वाला
    oṅkāraḥ | the syllable Om | ओंकार
    ṛk | the Rig Veda | ऋग्वेद
    sāma | the Sama Veda | सामवेद
    yajuḥ | the Yajur Veda | यजुर्वेद
    eva | also | भी
    ca | and | और

- verse: 18
  speaker: Krishna
  lines:
    - गतिर्भर्ता प्रभुः साक्षी निवासः शरणं सुहृत्
    - प्रभवः प्रलयः स्थानं निधानं बीजमव्ययम्
  en: >-
    I am the goal, the supporter, the lord, the witness, the home, the refuge and the friend. I am the origin, the dissolution, the foundation, the storehouse and the imperishable seed.
  hi: >-
    मैं गति, पालनकर्ता, स्वामी, साक्षी, निवास, शरण और हितैषी मित्र हूँ। मैं उत्पत्ति, प्रलय, आधार, भंडार और अविनाशी बीज हूँ।
  words: |
    gatiḥ | the goal | गति (लक्ष्य)
    bhartā | the supporter | पालनकर्ता
    prabhuḥ | the lord | स्वामी
    sākṣī | the witness | साक्षी
    nivāsaḥ | the home | निवास
    śaraṇam | the refuge | शरण
    suhṛt | the friend | हितैषी मित्र
    prabhavaḥ | the origin | उत्पत्ति
    pralayaḥ | the dissolution | प्रलय
    sthānam | the foundation | आधार
    nidhānam | the storehouse | भंडार
    bījam | the seed | बीज
    avyayam | imperishable | अविनाशी

- verse: 19
  speaker: Krishna
  lines:
    - तपाम्यहमहं वर्षं निगृह्णाम्युत्सृजामि च
    - अमृतं चैव मृत्युश्च सदसच्चाहमर्जुन
  en: >-
    I give heat. I hold back the rain and I let it fall. I am immortality and also death; I am being and non-being, Arjuna.
  hi: >-
    मैं ताप देता हूँ, मैं वर्षा को रोकता हूँ और बरसाता हूँ। हे अर्जुन, मैं ही अमरता और मृत्यु हूँ, और मैं ही सत् और असत् हूँ।
  words: |
    tapāmi | give heat | ताप देता हूँ
    aham | I | मैं
    aham | I | मैं
    varṣam | the rain | वर्षा को
    nigṛhṇāmi | hold back | रोकता हूँ
    utsṛjāmi | let fall | बरसाता हूँ
    ca | and | और
    amṛtam | immortality | अमरता
    ca | and | और
    eva | indeed | ही
    mṛtyuḥ | death | मृत्यु
    ca | also | भी
    sat | being | सत्
    asat | non-being | असत्
    ca | and | और
    aham | I | मैं
    arjuna | O Arjuna | हे अर्जुन

- verse: 20
  speaker: Krishna
  lines:
    - त्रैविद्या मां सोमपाः पूतपापा यज्ञैरिष्ट्वा स्वर्गतिं प्रार्थयन्ते
    - ते पुण्यमासाद्य सुरेन्द्रलोकमश्नन्ति दिव्यान्दिवि देवभोगान्
  en: >-
    Those who know the three Vedas, who drink the soma and are cleansed of sin, worship me with sacrifices and pray for the way to heaven. They reach the holy world of the lord of the gods, and there in heaven they enjoy the gods’ divine pleasures.
  hi: >-
    तीनों वेदों के ज्ञाता, सोमरस पीने वाले और पाप से शुद्ध हुए लोग यज्ञों से मुझे पूजकर स्वर्ग पाने की प्रार्थना करते हैं। वे देवराज इंद्र के पुण्य लोक को पाकर स्वर्ग में देवताओं के दिव्य भोग भोगते हैं।
  words: |
    trai-vidyāḥ | knowers of the three Vedas | तीनों वेदों के ज्ञाता
    mām | me | मुझे
    soma-pāḥ | drinkers of soma | सोमरस पीने वाले
    pūta-pāpāḥ | cleansed of sin | पाप से शुद्ध हुए
    yajñaiḥ | with sacrifices | यज्ञों से
    iṣṭvā | having worshipped | पूजकर
    svaḥ-gatim | the way to heaven | स्वर्ग पाने की
    prārthayante | pray for | प्रार्थना करते हैं
    te | they | वे
    puṇyam | holy | पुण्य
    āsādya | having reached | पाकर
    sura-indra-lokam | the world of the gods’ lord | देवराज इंद्र के लोक को
    aśnanti | enjoy | भोगते हैं
    divyān | divine | दिव्य
    divi | in heaven | स्वर्ग में
    deva-bhogān | the pleasures of the gods | देवताओं के भोगों को

- verse: 21
  speaker: Krishna
  lines:
    - ते तं भुक्त्वा स्वर्गलोकं विशालं क्षीणे पुण्ये मर्त्यलोकं विशन्ति
    - एवं त्रयीधर्ममनुप्रपन्ना गतागतं कामकामा लभन्ते
  en: >-
    Having enjoyed that vast world of heaven, they enter the world of mortals when their merit is spent. So those who follow the dharma of the three Vedas, longing for pleasures, gain only going and coming.
  hi: >-
    वे उस विशाल स्वर्गलोक को भोगकर, पुण्य क्षीण होने पर मृत्युलोक में आ जाते हैं। इस प्रकार तीनों वेदों के धर्म का आश्रय लेने वाले और भोगों की कामना करने वाले लोग आवागमन ही पाते हैं।
  words: |
    te | they | वे
    tam | that | उस
    bhuktvā | having enjoyed | भोगकर
    svarga-lokam | world of heaven | स्वर्गलोक को
    viśālam | vast | विशाल
    kṣīṇe | when it is spent | क्षीण होने पर
    puṇye | their merit | पुण्य के
    martya-lokam | the world of mortals | मृत्युलोक में
    viśanti | enter | प्रवेश करते हैं
    evam | so | इस प्रकार
    trayī-dharmam | the three Vedas’ dharma | तीनों वेदों के धर्म का
    anuprapannāḥ | those who follow | आश्रय लेने वाले
    gata-āgatam | going and coming | आवागमन को
    kāma-kāmāḥ | longing for pleasures | भोगों की कामना करने वाले
    labhante | gain | पाते हैं

- verse: 22
  speaker: Krishna
  lines:
    - अनन्याश्चिन्तयन्तो मां ये जनाः पर्युपासते
    - तेषां नित्याभियुक्तानां योगक्षेमं वहाम्यहम्
  en: >-
    There are people who worship me, thinking of me and of no other. For them, ever steadfast, I bring what they need and keep safe what they have.
  hi: >-
    जो लोग अनन्य भाव से मेरा चिंतन करते हुए मेरी उपासना करते हैं, सदा मुझमें लगे हुए उन लोगों के योगक्षेम का भार मैं उठाता हूँ।
  words: |
    ananyāḥ | turning to no other | अनन्य भाव वाले
    cintayantaḥ | thinking of | चिंतन करते हुए
    mām | me | मेरा
    ye | who | जो
    janāḥ | people | लोग
    paryupāsate | worship | उपासना करते हैं
    teṣām | of those | उनका
    nitya-abhiyuktānām | of the ever steadfast | सदा लगे रहने वालों का
    yoga-kṣemam | gain and safekeeping | योगक्षेम (प्राप्ति और रक्षा)
    vahāmi | bring | वहन करता हूँ
    aham | I | मैं

- verse: 23
  speaker: Krishna
  lines:
    - येऽप्यन्यदेवता भक्ता यजन्ते श्रद्धयान्विताः
    - तेऽपि मामेव कौन्तेय यजन्त्यविधिपूर्वकम्
  en: >-
    Even those devotees who worship other gods, filled with faith, are worshipping none but me, son of Kunti, though not in the prescribed way.
  hi: >-
    हे कुंतीपुत्र, जो भक्त श्रद्धा से युक्त होकर दूसरे देवताओं को पूजते हैं, वे भी मुझे ही पूजते हैं, पर विधि के अनुसार नहीं।
  words: |
    ye | those who | जो
    api | even | भी
    anya-devatāḥ | other gods | दूसरे देवताओं को
    bhaktāḥ | devotees | भक्त
    yajante | worship | पूजते हैं
    śraddhayā | with faith | श्रद्धा से
    anvitāḥ | filled | युक्त
    te | they | वे
    api | also | भी
    mām | me | मुझे
    eva | alone | ही
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    yajanti | worship | पूजते हैं
    avidhi-pūrvakam | not in the prescribed way | विधि के बिना

- verse: 24
  speaker: Krishna
  lines:
    - अहं हि सर्वयज्ञानां भोक्ता च प्रभुरेव च
    - न तु मामभिजानन्ति तत्त्वेनातश्च्यवन्ति ते
  en: >-
    For I am the enjoyer of all sacrifices, and their lord as well. But they do not know me as I truly am, and so they fall.
  hi: >-
    क्योंकि सब यज्ञों का भोक्ता और स्वामी भी मैं ही हूँ। परंतु वे मुझे तत्त्व से नहीं जानते, इसलिए गिर जाते हैं।
  words: |
    aham | I | मैं
    hi | for | क्योंकि
    sarva-yajñānām | of all sacrifices | सब यज्ञों का
    bhoktā | the enjoyer | भोक्ता
    ca | and | और
    prabhuḥ | the lord | स्वामी
    eva | indeed | ही
    ca | as well | भी
    na | not | नहीं
    tu | but | परंतु
    mām | me | मुझे
    abhijānanti | they know | जानते हैं
    tattvena | in truth | तत्त्व से
    ataḥ | therefore | इसलिए
    cyavanti | fall | गिर जाते हैं
    te | they | वे

- verse: 25
  speaker: Krishna
  lines:
    - यान्ति देवव्रता देवान्पितॄन्यान्ति पितृव्रताः
    - भूतानि यान्ति भूतेज्या यान्ति मद्याजिनोऽपि माम्
  en: >-
    Those vowed to the gods go to the gods; those vowed to the ancestors go to the ancestors. Those who worship spirits go to the spirits, and those who worship me come to me.
  hi: >-
    देवताओं में निष्ठा रखने वाले देवताओं को पाते हैं, पितरों में निष्ठा रखने वाले पितरों को पाते हैं, भूतों को पूजने वाले भूतों को पाते हैं, और मुझे पूजने वाले मुझे पाते हैं।
  words: |
    yānti | go | पाते हैं
    deva-vratāḥ | those vowed to the gods | देवताओं में निष्ठा रखने वाले
    devān | to the gods | देवताओं को
    pitṝn | to the ancestors | पितरों को
    yānti | go | पाते हैं
    pitṛ-vratāḥ | those vowed to the ancestors | पितरों में निष्ठा रखने वाले
    bhūtāni | to the spirits | भूतों को
    yānti | go | पाते हैं
    bhūta-ijyāḥ | those who worship spirits | भूतों को पूजने वाले
    yānti | come | पाते हैं
    mat-yājinaḥ | those who worship me | मुझे पूजने वाले
    api | likewise | भी
    mām | to me | मुझे

- verse: 26
  speaker: Krishna
  lines:
    - पत्रं पुष्पं फलं तोयं यो मे भक्त्या प्रयच्छति
    - तदहं भक्त्युपहृतमश्नामि प्रयतात्मनः
  en: >-
    If anyone offers me a leaf, a flower, a fruit or water with devotion, I accept that gift, brought in devotion by one whose heart is pure.
  hi: >-
    जो मुझे भक्ति से पत्ता, फूल, फल या जल अर्पित करता है, उस शुद्ध मन वाले मनुष्य की वह भक्तिभरी भेंट मैं ग्रहण करता हूँ।
  words: |
    patram | a leaf | पत्ता
    puṣpam | a flower | फूल
    phalam | a fruit | फल
    toyam | water | जल
    yaḥ | whoever | जो
    me | to me | मुझे
    bhaktyā | with devotion | भक्ति से
    prayacchati | offers | अर्पित करता है
    tat | that | उसे
    aham | I | मैं
    bhakti-upahṛtam | brought in devotion | भक्ति से भेंट किया हुआ
    aśnāmi | accept, partake of | ग्रहण करता हूँ
    prayata-ātmanaḥ | of the pure-hearted one | शुद्ध मन वाले का

- verse: 27
  speaker: Krishna
  lines:
    - यत्करोषि यदश्नासि यज्जुहोषि ददासि यत्
    - यत्तपस्यसि कौन्तेय तत्कुरुष्व मदर्पणम्
  en: >-
    Whatever you do, whatever you eat, whatever you offer in sacrifice, whatever you give, whatever austerity you practise, son of Kunti, make it an offering to me.
  hi: >-
    हे कुंतीपुत्र, तुम जो करते हो, जो खाते हो, जो हवन करते हो, जो दान देते हो और जो तप करते हो, वह मुझे अर्पित कर दो।
  words: |
    yat | whatever | जो
    karoṣi | you do | तुम करते हो
    yat | whatever | जो
    aśnāsi | you eat | खाते हो
    yat | whatever | जो
    juhoṣi | you offer in sacrifice | हवन करते हो
    dadāsi | you give | दान देते हो
    yat | whatever | जो
    yat | whatever | जो
    tapasyasi | you practise as austerity | तप करते हो
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    tat | that | वह
    kuruṣva | make | करो
    mat-arpaṇam | an offering to me | मुझे अर्पित

- verse: 28
  speaker: Krishna
  lines:
    - शुभाशुभफलैरेवं मोक्ष्यसे कर्मबन्धनैः
    - संन्यासयोगयुक्तात्मा विमुक्तो मामुपैष्यसि
  en: >-
    In this way you will be freed from the bonds of action, with their good and bad fruits. With your mind steadfast in the yoga of renunciation, you will be liberated and come to me.
  hi: >-
    इस प्रकार तुम शुभ और अशुभ फल देने वाले कर्मबंधनों से छूट जाओगे। मन को संन्यासयोग में स्थिर करके तुम मुक्त होगे और मुझे प्राप्त करोगे।
  words: |
    śubha-aśubha-phalaiḥ | with good and bad fruits | शुभ और अशुभ फल वाले
    evam | in this way | इस प्रकार
    mokṣyase | you will be freed | तुम छूट जाओगे
    karma-bandhanaiḥ | from the bonds of action | कर्मबंधनों से
    saṃnyāsa-yoga-yukta-ātmā | with mind steadfast in renunciation’s yoga | संन्यासयोग से युक्त मन वाले
    vimuktaḥ | liberated | मुक्त होकर
    mām | to me | मुझे
    upaiṣyasi | you will come | प्राप्त करोगे

- verse: 29
  speaker: Krishna
  lines:
    - समोऽहं सर्वभूतेषु न मे द्वेष्योऽस्ति न प्रियः
    - ये भजन्ति तु मां भक्त्या मयि ते तेषु चाप्यहम्
  en: >-
    I am the same towards all beings; no one is hateful to me and no one is dear. But those who worship me with devotion are in me, and I too am in them.
  hi: >-
    मैं सब प्राणियों के प्रति समान हूँ; न कोई मुझे अप्रिय है, न प्रिय। परंतु जो मुझे भक्ति से भजते हैं, वे मुझमें हैं और मैं भी उनमें हूँ।
  words: |
    samaḥ | the same | समान
    aham | I | मैं
    sarva-bhūteṣu | towards all beings | सब प्राणियों के प्रति
    na | not | न
    me | to me | मुझे
    dveṣyaḥ | hateful | अप्रिय
    asti | is | है
    na | nor | न
    priyaḥ | dear | प्रिय
    ye | those who | जो
    bhajanti | worship | भजते हैं
    tu | but | परंतु
    mām | me | मुझे
    bhaktyā | with devotion | भक्ति से
    mayi | in me | मुझमें
    te | they | वे
    teṣu | in them | उनमें
    ca | and | और
    api | too | भी
    aham | I | मैं

- verse: 30
  speaker: Krishna
  lines:
    - अपि चेत्सुदुराचारो भजते मामनन्यभाक्
    - साधुरेव स मन्तव्यः सम्यग्व्यवसितो हि सः
  en: >-
    Even if a person of very bad conduct worships me with undivided devotion, he should be regarded as good, for he has made the right resolve.
  hi: >-
    यदि कोई अत्यंत दुराचारी भी अनन्य भक्त होकर मुझे भजता है, तो उसे साधु ही मानना चाहिए, क्योंकि उसने ठीक निश्चय कर लिया है।
  words: |
    api | even | भी
    cet | if | यदि
    su-durācāraḥ | one of very bad conduct | अत्यंत दुराचारी
    bhajate | worships | भजता है
    mām | me | मुझे
    ananya-bhāk | devoted to no other | अनन्य भक्त होकर
    sādhuḥ | good | साधु
    eva | indeed | ही
    saḥ | he | वह
    mantavyaḥ | should be regarded | मानने योग्य है
    samyak | rightly | ठीक
    vyavasitaḥ | resolved | निश्चय वाला
    hi | for | क्योंकि
    saḥ | he | वह

- verse: 31
  speaker: Krishna
  lines:
    - क्षिप्रं भवति धर्मात्मा शश्वच्छान्तिं निगच्छति
    - कौन्तेय प्रतिजानीहि न मे भक्तः प्रणश्यति
  en: >-
    He soon becomes righteous at heart and finds lasting peace. Son of Kunti, declare it with certainty: my devotee is never lost.
  hi: >-
    वह शीघ्र ही धर्मात्मा हो जाता है और सदा रहने वाली शांति पाता है। हे कुंतीपुत्र, तुम निश्चय के साथ कह दो कि मेरा भक्त नष्ट नहीं होता।
  words: |
    kṣipram | soon | शीघ्र
    bhavati | he becomes | हो जाता है
    dharma-ātmā | righteous at heart | धर्मात्मा
    śaśvat | lasting | सदा रहने वाली
    śāntim | peace | शांति को
    nigacchati | finds | पाता है
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    pratijānīhi | declare with certainty | निश्चय के साथ कह दो
    na | not | नहीं
    me | my | मेरा
    bhaktaḥ | devotee | भक्त
    praṇaśyati | is lost | नष्ट होता है

- verse: 32
  speaker: Krishna
  lines:
    - मां हि पार्थ व्यपाश्रित्य येऽपि स्युः पापयोनयः
    - स्त्रियो वैश्यास्तथा शूद्रास्तेऽपि यान्ति परां गतिम्
  en: >-
    For even those who may be of sinful birth, Partha, and women, vaishyas and shudras: they too reach the highest goal by taking refuge in me.
  hi: >-
    क्योंकि हे पार्थ, पापयोनि में जन्मे लोग हों या स्त्रियाँ, वैश्य और शूद्र, वे भी मेरी शरण लेकर परम गति पाते हैं।
  words: |
    mām | in me | मेरी
    hi | for | क्योंकि
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    vyapāśritya | taking refuge | शरण लेकर
    ye | those who | जो
    api | even | भी
    syuḥ | may be | हों
    pāpa-yonayaḥ | of sinful birth | पापयोनि वाले
    striyaḥ | women | स्त्रियाँ
    vaiśyāḥ | vaishyas | वैश्य
    tathā | and | तथा
    śūdrāḥ | shudras | शूद्र
    te | they | वे
    api | too | भी
    yānti | reach | पाते हैं
    parām | the highest | परम
    gatim | goal | गति को

- verse: 33
  speaker: Krishna
  lines:
    - किं पुनर्ब्राह्मणाः पुण्या भक्ता राजर्षयस्तथा
    - अनित्यमसुखं लोकमिमं प्राप्य भजस्व माम्
  en: >-
    How much more is this so of holy brahmins and devoted royal seers! Having come into this fleeting, joyless world, worship me.
  hi: >-
    फिर पुण्यात्मा ब्राह्मणों और भक्त राजर्षियों का तो कहना ही क्या! इस अनित्य और सुखरहित लोक को पाकर तुम मुझे भजो।
  words: |
    kim | how much more | कहना ही क्या
    punaḥ | then | फिर
    brāhmaṇāḥ | brahmins | ब्राह्मण
    puṇyāḥ | holy | पुण्यात्मा
    bhaktāḥ | devoted | भक्त
    rāja-ṛṣayaḥ | royal seers | राजर्षि
    tathā | and | और
    anityam | fleeting | अनित्य
    asukham | joyless | सुखरहित
    lokam | world | लोक को
    imam | this | इस
    prāpya | having come into | पाकर
    bhajasva | worship | भजो
    mām | me | मुझे

- verse: 34
  speaker: Krishna
  lines:
    - मन्मना भव मद्भक्तो मद्याजी मां नमस्कुरु
    - मामेवैष्यसि युक्त्वैवमात्मानं मत्परायणः
  en: >-
    Keep your mind on me, be my devotee, worship me and bow to me. Joining yourself to me in this way, with me as your highest aim, you will surely come to me.
  hi: >-
    मुझमें मन लगाओ, मेरे भक्त बनो, मेरी पूजा करो और मुझे प्रणाम करो। इस प्रकार स्वयं को मुझसे जोड़कर और मुझे परम लक्ष्य मानकर तुम मुझे ही प्राप्त करोगे।
  words: |
    mat-manāḥ | with your mind on me | मुझमें मन वाले
    bhava | be | बनो
    mat-bhaktaḥ | my devotee | मेरे भक्त
    mat-yājī | my worshipper | मेरी पूजा करने वाले
    mām | to me | मुझे
    namaskuru | bow | प्रणाम करो
    mām | to me | मुझे
    eva | alone | ही
    eṣyasi | you will come | प्राप्त करोगे
    yuktvā | having joined | जोड़कर
    evam | in this way | इस प्रकार
    ātmānam | yourself | स्वयं को
    mat-parāyaṇaḥ | with me as highest aim | मुझे परम लक्ष्य मानने वाले
