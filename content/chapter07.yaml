- verse: 1
  speaker: Krishna
  lines:
    - मय्यासक्तमनाः पार्थ योगं युञ्जन्मदाश्रयः
    - असंशयं समग्रं मां यथा ज्ञास्यसि तच्छृणु
  en: >-
    Hear, Partha, how with your mind attached to me, practising yoga and taking refuge in me, you will know me fully and beyond doubt.
  hi: >-
    हे पार्थ, मुझमें मन लगाकर और मेरा आश्रय लेकर योग का अभ्यास करते हुए तुम जिस प्रकार मुझे पूर्ण रूप से और बिना संदेह के जानोगे, वह सुनो।
  words: |
    mayi | to me | मुझमें
    āsakta-manāḥ | with mind attached | लगे हुए मन वाले
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    yogam | yoga | योग का
    yuñjan | practising | अभ्यास करते हुए
    mat-āśrayaḥ | taking refuge in me | मेरा आश्रय लेकर
    asaṃśayam | beyond doubt | बिना संदेह के
    samagram | fully | पूर्ण रूप से
    mām | me | मुझे
    yathā | how | जिस प्रकार
    jñāsyasi | you will know | जानोगे
    tat | that | वह
    śṛṇu | hear | सुनो

- verse: 2
  speaker: Krishna
  lines:
    - ज्ञानं तेऽहं सविज्ञानमिदं वक्ष्याम्यशेषतः
    - यज्ज्ञात्वा नेह भूयोऽन्यज्ज्ञातव्यमवशिष्यते
  en: >-
    I will tell you in full this knowledge, together with its realisation. Once it is known, nothing more remains to be known in this world.
  hi: >-
    मैं तुम्हें विज्ञान सहित यह ज्ञान पूरी तरह बताऊँगा, जिसे जान लेने पर इस संसार में फिर और कुछ जानने योग्य शेष नहीं रहता।
  words: |
    jñānam | knowledge | ज्ञान को
    te | to you | तुम्हें
    aham | I | मैं
    sa-vijñānam | together with realisation | विज्ञान सहित
    idam | this | इस
    vakṣyāmi | will tell | बताऊँगा
    aśeṣataḥ | in full | पूरी तरह
    yat | which | जिसे
    jñātvā | having known | जानकर
    na | not | नहीं
    iha | in this world | इस संसार में
    bhūyaḥ | further | फिर
    anyat | anything else | और कुछ
    jñātavyam | to be known | जानने योग्य
    avaśiṣyate | remains | शेष रहता है

- verse: 3
  speaker: Krishna
  lines:
    - मनुष्याणां सहस्रेषु कश्चिद्यतति सिद्धये
    - यततामपि सिद्धानां कश्चिन्मां वेत्ति तत्त्वतः
  en: >-
    Out of thousands of people, perhaps one makes the effort to reach perfection. Even among those who make that effort and are perfected, perhaps one knows me as I truly am.
  hi: >-
    हज़ारों मनुष्यों में कोई एक सिद्धि के लिए प्रयत्न करता है, और प्रयत्न करने वाले सिद्धों में भी कोई एक ही मुझे तत्त्व से जानता है।
  words: |
    manuṣyāṇām | of people | मनुष्यों के
    sahasreṣu | among thousands | हज़ारों में
    kaścit | perhaps one | कोई एक
    yatati | strives | प्रयत्न करता है
    siddhaye | for perfection | सिद्धि के लिए
    yatatām | among those who strive | प्रयत्न करने वालों में
    api | even | भी
    siddhānām | among the perfected | सिद्धों में
    kaścit | perhaps one | कोई एक
    mām | me | मुझे
    vetti | knows | जानता है
    tattvataḥ | in truth | तत्त्व से

- verse: 4
  speaker: Krishna
  lines:
    - भूमिरापोऽनलो वायुः खं मनो बुद्धिरेव च
    - अहङ्कार इतीयं मे भिन्ना प्रकृतिरष्टधा
  en: >-
    Earth, water, fire, air, space, mind, intellect and ego: this is my nature, divided eightfold.
  hi: >-
    पृथ्वी, जल, अग्नि, वायु, आकाश, मन, बुद्धि और अहंकार, इस प्रकार यह मेरी प्रकृति आठ भागों में बँटी हुई है।
  words: |
    bhūmiḥ | earth | पृथ्वी
    āpaḥ | water | जल
    analaḥ | fire | अग्नि
    vāyuḥ | air | वायु
    kham | space | आकाश
    manaḥ | mind | मन
    buddhiḥ | intellect | बुद्धि
    eva | also | भी
    ca | and | और
    ahaṅkāraḥ | ego | अहंकार
    iti | thus | इस प्रकार
    iyam | this | यह
    me | my | मेरी
    bhinnā | divided | बँटी हुई
    prakṛtiḥ | nature | प्रकृति
    aṣṭadhā | eightfold | आठ भागों में

- verse: 5
  speaker: Krishna
  lines:
    - अपरेयमितस्त्वन्यां प्रकृतिं विद्धि मे पराम्
    - जीवभूतां महाबाहो ययेदं धार्यते जगत्
  en: >-
    This is my lower nature. But know my other, higher nature, mighty-armed one, which is the living soul and by which this world is upheld.
  hi: >-
    यह तो अपरा प्रकृति है। हे महाबाहु, इससे भिन्न मेरी जीवरूप परा प्रकृति को जानो, जिसने इस जगत को धारण कर रखा है।
  words: |
    aparā | the lower | अपरा, निचली
    iyam | this | यह
    itaḥ | than this | इससे
    tu | but | परंतु
    anyām | other | भिन्न
    prakṛtim | nature | प्रकृति को
    viddhi | know | जानो
    me | my | मेरी
    parām | higher | परा, ऊँची
    jīva-bhūtām | which is the living soul | जीवरूप
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    yayā | by which | जिसके द्वारा
    idam | this | यह
    dhāryate | is upheld | धारण किया जाता है
    jagat | world | जगत

- verse: 6
  speaker: Krishna
  lines:
    - एतद्योनीनि भूतानि सर्वाणीत्युपधारय
    - अहं कृत्स्नस्य जगतः प्रभवः प्रलयस्तथा
  en: >-
    Understand that all beings have their source in these two natures. I am the origin of the whole world, and its dissolution too.
  hi: >-
    यह समझ लो कि सब प्राणी इन्हीं दोनों प्रकृतियों से उत्पन्न होते हैं। मैं संपूर्ण जगत का उद्गम हूँ और उसका प्रलय भी।
  words: |
    etat-yonīni | having these as their source | इनसे उत्पन्न होने वाले
    bhūtāni | beings | प्राणी
    sarvāṇi | all | सब
    iti | thus | ऐसा
    upadhāraya | understand | समझ लो
    aham | I | मैं
    kṛtsnasya | of the whole | संपूर्ण
    jagataḥ | world | जगत का
    prabhavaḥ | the origin | उद्गम
    pralayaḥ | the dissolution | प्रलय
    tathā | and also | तथा

- verse: 7
  speaker: Krishna
  lines:
    - मत्तः परतरं नान्यत्किञ्चिदस्ति धनञ्जय
    - मयि सर्वमिदं प्रोतं सूत्रे मणिगणा इव
  en: >-
    Nothing else stands higher than me, Dhananjaya. As clusters of gems are held on one thread, so all this is strung on me.
  hi: >-
    हे धनंजय, मुझसे बढ़कर और कुछ भी नहीं है। यह सब मुझमें वैसे ही पिरोया हुआ है, जैसे धागे में मणियाँ।
  words: |
    mattaḥ | than me | मुझसे
    parataram | higher | बढ़कर
    na | not | नहीं
    anyat | else | और
    kiñcit | anything | कुछ भी
    asti | there is | है
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)
    mayi | on me | मुझमें
    sarvam | all | सब
    idam | this | यह
    protam | is strung | पिरोया हुआ है
    sūtre | on a thread | धागे में
    maṇi-gaṇāḥ | clusters of gems | मणियों के समूह
    iva | like | जैसे

- verse: 8
  speaker: Krishna
  lines:
    - रसोऽहमप्सु कौन्तेय प्रभास्मि शशिसूर्ययोः
    - प्रणवः सर्ववेदेषु शब्दः खे पौरुषं नृषु
  en: >-
    I am the taste in water, son of Kunti; I am the light of the moon and the sun, the syllable Om in all the Vedas, sound in space, and manliness in men.
  hi: >-
    हे कुंतीपुत्र, मैं जल में रस हूँ, चंद्रमा और सूर्य में प्रकाश हूँ, सब वेदों में ओंकार, आकाश में शब्द और पुरुषों में पौरुष हूँ।
  words: |
    rasaḥ | the taste | रस
    aham | I | मैं
    apsu | in water | जल में
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    prabhā | the light | प्रकाश
    asmi | I am | हूँ
    śaśi-sūryayoḥ | of the moon and sun | चंद्रमा और सूर्य में
    praṇavaḥ | the syllable Om | ओंकार
    sarva-vedeṣu | in all the Vedas | सब वेदों में
    śabdaḥ | sound | शब्द
    khe | in space | आकाश में
    pauruṣam | manliness | पौरुष
    nṛṣu | in men | पुरुषों में

- verse: 9
  speaker: Krishna
  lines:
    - पुण्यो गन्धः पृथिव्यां च तेजश्चास्मि विभावसौ
    - जीवनं सर्वभूतेषु तपश्चास्मि तपस्विषु
  en: >-
    I am the pure fragrance in the earth and the brilliance in fire. I am the life in all beings and the austerity in ascetics.
  hi: >-
    मैं पृथ्वी में पवित्र गंध और अग्नि में तेज हूँ। मैं सब प्राणियों में जीवन और तपस्वियों में तप हूँ।
  words: |
    puṇyaḥ | pure | पवित्र
    gandhaḥ | fragrance | गंध
    pṛthivyām | in the earth | पृथ्वी में
    ca | and | और
    tejaḥ | the brilliance | तेज
    ca | and | और
    asmi | I am | हूँ
    vibhāvasau | in fire | अग्नि में
    jīvanam | the life | जीवन
    sarva-bhūteṣu | in all beings | सब प्राणियों में
    tapaḥ | the austerity | तप
    ca | and | और
    asmi | I am | हूँ
    tapasviṣu | in ascetics | तपस्वियों में

- verse: 10
  speaker: Krishna
  lines:
    - बीजं मां सर्वभूतानां विद्धि पार्थ सनातनम्
    - बुद्धिर्बुद्धिमतामस्मि तेजस्तेजस्विनामहम्
  en: >-
    Know me, Partha, as the eternal seed of all beings. I am the understanding of those who understand, and the splendour of the splendid.
  hi: >-
    हे पार्थ, मुझे सब प्राणियों का सनातन बीज जानो। मैं बुद्धिमानों की बुद्धि और तेजस्वियों का तेज हूँ।
  words: |
    bījam | as the seed | बीज
    mām | me | मुझे
    sarva-bhūtānām | of all beings | सब प्राणियों का
    viddhi | know | जानो
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sanātanam | eternal | सनातन
    buddhiḥ | the understanding | बुद्धि
    buddhimatām | of those who understand | बुद्धिमानों की
    asmi | I am | हूँ
    tejaḥ | the splendour | तेज
    tejasvinām | of the splendid | तेजस्वियों का
    aham | I | मैं

- verse: 11
  speaker: Krishna
  lines:
    - बलं बलवतां चाहं कामरागविवर्जितम्
    - धर्माविरुद्धो भूतेषु कामोऽस्मि भरतर्षभ
  en: >-
    And in the strong I am the strength that is free from desire and attraction. In beings I am the desire that does not go against dharma, best of the Bharatas.
  hi: >-
    हे भरतश्रेष्ठ, मैं बलवानों का वह बल हूँ जो कामना और राग से रहित है, और प्राणियों में वह कामना हूँ जो धर्म के विरुद्ध नहीं है।
  words: |
    balam | the strength | बल
    balavatām | of the strong | बलवानों का
    ca | and | और
    aham | I | मैं
    kāma-rāga-vivarjitam | free from desire and attraction | कामना और राग से रहित
    dharma-aviruddhaḥ | not opposed to dharma | धर्म के अविरुद्ध
    bhūteṣu | in beings | प्राणियों में
    kāmaḥ | desire | कामना
    asmi | I am | हूँ
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)

- verse: 12
  speaker: Krishna
  lines:
    - ये चैव सात्त्विका भावा राजसास्तामसाश्च ये
    - मत्त एवेति तान्विद्धि न त्वहं तेषु ते मयि
  en: >-
    And whatever states are sattvic, and whatever are rajasic or tamasic, know that they come from me alone. Yet I am not in them; they are in me.
  hi: >-
    और जो भी सात्त्विक भाव हैं, तथा जो राजस और तामस हैं, उन्हें मुझसे ही उत्पन्न जानो। परंतु मैं उनमें नहीं हूँ, वे मुझमें हैं।
  words: |
    ye | whichever | जो
    ca | and | और
    eva | indeed | भी
    sāttvikāḥ | sattvic | सात्त्विक
    bhāvāḥ | states | भाव
    rājasāḥ | rajasic | राजस
    tāmasāḥ | tamasic | तामस
    ca | and | और
    ye | whichever | जो
    mattaḥ | from me | मुझसे
    eva | alone | ही
    iti | thus | ऐसा
    tān | them | उन्हें
    viddhi | know | जानो
    na | not | नहीं
    tu | yet | परंतु
    aham | I | मैं
    teṣu | in them | उनमें
    te | they | वे
    mayi | in me | मुझमें

- verse: 13
  speaker: Krishna
  lines:
    - त्रिभिर्गुणमयैर्भावैरेभिः सर्वमिदं जगत्
    - मोहितं नाभिजानाति मामेभ्यः परमव्ययम्
  en: >-
    Deluded by these three states made of the gunas, this whole world does not recognise me, who am beyond them and changeless.
  hi: >-
    गुणों से बने इन तीन भावों से मोहित यह सारा जगत इनसे परे रहने वाले मुझ अविनाशी को नहीं पहचानता।
  words: |
    tribhiḥ | by three | तीन
    guṇa-mayaiḥ | made of the gunas | गुणों से बने
    bhāvaiḥ | by states | भावों से
    ebhiḥ | by these | इन
    sarvam | whole | सारा
    idam | this | यह
    jagat | world | जगत
    mohitam | deluded | मोहित हुआ
    na | not | नहीं
    abhijānāti | recognises | पहचानता है
    mām | me | मुझे
    ebhyaḥ | than these | इनसे
    param | higher | परे
    avyayam | changeless | अविनाशी

- verse: 14
  speaker: Krishna
  lines:
    - दैवी ह्येषा गुणमयी मम माया दुरत्यया
    - मामेव ये प्रपद्यन्ते मायामेतां तरन्ति ते
  en: >-
    For this divine maya of mine, made of the gunas, is hard to pass beyond. Those who take refuge in me alone cross over this maya.
  hi: >-
    क्योंकि गुणों से बनी मेरी इस दैवी माया को पार करना कठिन है। जो मेरी ही शरण में आते हैं, वे इस माया को तर जाते हैं।
  words: |
    daivī | divine | दैवी
    hi | for | क्योंकि
    eṣā | this | यह
    guṇa-mayī | made of the gunas | गुणों से बनी
    mama | my | मेरी
    māyā | maya | माया
    duratyayā | hard to pass beyond | पार करने में कठिन
    mām | in me | मेरी
    eva | alone | ही
    ye | who | जो
    prapadyante | take refuge | शरण में आते हैं
    māyām | maya | माया को
    etām | this | इस
    taranti | cross over | तर जाते हैं
    te | they | वे

- verse: 15
  speaker: Krishna
  lines:
    - न मां दुष्कृतिनो मूढाः प्रपद्यन्ते नराधमाः
    - माययापहृतज्ञाना आसुरं भावमाश्रिताः
  en: >-
    Deluded evildoers, the lowest of people, do not take refuge in me. Robbed of knowledge by maya, they have taken to a demonic way of being.
  hi: >-
    माया ने जिनका ज्ञान हर लिया है और जिन्होंने आसुरी स्वभाव अपना रखा है, ऐसे दुष्कर्म करने वाले, मूढ़ और अधम मनुष्य मेरी शरण में नहीं आते।
  words: |
    na | not | नहीं
    mām | in me | मेरी
    duṣkṛtinaḥ | evildoers | दुष्कर्म करने वाले
    mūḍhāḥ | deluded | मूढ़
    prapadyante | take refuge | शरण में आते हैं
    nara-adhamāḥ | the lowest of people | मनुष्यों में अधम
    māyayā | by maya | माया के द्वारा
    apahṛta-jñānāḥ | robbed of knowledge | जिनका ज्ञान हरा गया है
    āsuram | demonic | आसुरी
    bhāvam | way of being | स्वभाव को
    āśritāḥ | having taken to | अपनाए हुए

- verse: 16
  speaker: Krishna
  lines:
    - चतुर्विधा भजन्ते मां जनाः सुकृतिनोऽर्जुन
    - आर्तो जिज्ञासुरर्थार्थी ज्ञानी च भरतर्षभ
  en: >-
    Four kinds of virtuous people worship me, Arjuna: the one in distress, the seeker of knowledge, the seeker of wealth, and the one who knows, best of the Bharatas.
  hi: >-
    हे भरतश्रेष्ठ अर्जुन, चार प्रकार के सत्कर्मी लोग मुझे भजते हैं: दुःखी, जिज्ञासु, धन चाहने वाला और ज्ञानी।
  words: |
    catuḥ-vidhāḥ | of four kinds | चार प्रकार के
    bhajante | worship | भजते हैं
    mām | me | मुझे
    janāḥ | people | लोग
    sukṛtinaḥ | who do good | सत्कर्म करने वाले
    arjuna | O Arjuna | हे अर्जुन
    ārtaḥ | the one in distress | दुःखी
    jijñāsuḥ | the seeker of knowledge | जानने का इच्छुक
    artha-arthī | the seeker of wealth | धन चाहने वाला
    jñānī | the one who knows | ज्ञानी
    ca | and | और
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)

- verse: 17
  speaker: Krishna
  lines:
    - तेषां ज्ञानी नित्ययुक्त एकभक्तिर्विशिष्यते
    - प्रियो हि ज्ञानिनोऽत्यर्थमहं स च मम प्रियः
  en: >-
    Of these the one who knows, ever steadfast in yoga and devoted to one alone, is the best. For I am exceedingly dear to the one who knows, and he is dear to me.
  hi: >-
    उनमें सदा योगयुक्त और अनन्य भक्ति वाला ज्ञानी श्रेष्ठ है; क्योंकि ज्ञानी को मैं अत्यंत प्रिय हूँ और वह मुझे प्रिय है।
  words: |
    teṣām | of these | उनमें
    jñānī | the one who knows | ज्ञानी
    nitya-yuktaḥ | ever steadfast in yoga | सदा योगयुक्त
    eka-bhaktiḥ | devoted to one alone | अनन्य भक्ति वाला
    viśiṣyate | is the best | श्रेष्ठ है
    priyaḥ | dear | प्रिय
    hi | for | क्योंकि
    jñāninaḥ | to the one who knows | ज्ञानी को
    atyartham | exceedingly | अत्यंत
    aham | I | मैं
    saḥ | he | वह
    ca | and | और
    mama | to me | मुझे
    priyaḥ | dear | प्रिय

- verse: 18
  speaker: Krishna
  lines:
    - उदाराः सर्व एवैते ज्ञानी त्वात्मैव मे मतम्
    - आस्थितः स हि युक्तात्मा मामेवानुत्तमां गतिम्
  en: >-
    All these are noble, but the one who knows I regard as my very Self. For with a steadfast mind he is established in me alone, the unsurpassed goal.
  hi: >-
    ये सभी उदार हैं, परंतु ज्ञानी तो मेरी आत्मा ही है, ऐसा मेरा मत है; क्योंकि वह योगयुक्त मन से मुझे ही सर्वोत्तम गति मानकर मुझमें स्थित है।
  words: |
    udārāḥ | noble | उदार
    sarve | all | सब
    eva | indeed | ही
    ete | these | ये
    jñānī | the one who knows | ज्ञानी
    tu | but | परंतु
    ātmā | the Self | आत्मा
    eva | itself | ही
    me | my | मेरा
    matam | view | मत है
    āsthitaḥ | is established | स्थित है
    saḥ | he | वह
    hi | for | क्योंकि
    yukta-ātmā | with a steadfast mind | योगयुक्त मन वाला
    mām | in me | मुझमें
    eva | alone | ही
    anuttamām | the unsurpassed | सर्वोत्तम
    gatim | goal | गति में

- verse: 19
  speaker: Krishna
  lines:
    - बहूनां जन्मनामन्ते ज्ञानवान्मां प्रपद्यते
    - वासुदेवः सर्वमिति स महात्मा सुदुर्लभः
  en: >-
    At the end of many births, the one who has knowledge takes refuge in me, knowing, “Vasudeva is all.” Such a great soul is very hard to find.
  hi: >-
    बहुत जन्मों के अंत में ज्ञानवान मनुष्य “सब कुछ वासुदेव ही है”, ऐसा जानकर मेरी शरण में आता है। ऐसा महात्मा अत्यंत दुर्लभ है।
  words: |
    bahūnām | of many | बहुत
    janmanām | births | जन्मों के
    ante | at the end | अंत में
    jñānavān | the one who has knowledge | ज्ञानवान
    mām | in me | मेरी
    prapadyate | takes refuge | शरण में आता है
    vāsudevaḥ | Vasudeva (Krishna) | वासुदेव (कृष्ण)
    sarvam | is all | सब कुछ है
    iti | knowing thus | ऐसा जानकर
    saḥ | that | वह
    mahā-ātmā | great soul | महात्मा
    sudurlabhaḥ | very hard to find | अत्यंत दुर्लभ

- verse: 20
  speaker: Krishna
  lines:
    - कामैस्तैस्तैर्हृतज्ञानाः प्रपद्यन्तेऽन्यदेवताः
    - तं तं नियममास्थाय प्रकृत्या नियताः स्वया
  en: >-
    Those whose knowledge is carried off by one desire or another take refuge in other gods. Ruled by their own nature, they follow one observance or another.
  hi: >-
    तरह-तरह की कामनाओं ने जिनका ज्ञान हर लिया है, वे अपने स्वभाव के वश होकर, तरह-तरह के नियम अपनाकर दूसरे देवताओं की शरण लेते हैं।
  words: |
    kāmaiḥ | by desires | कामनाओं से
    taiḥ | by these | उन
    taiḥ | or those | उन विभिन्न
    hṛta-jñānāḥ | those robbed of knowledge | जिनका ज्ञान हरा गया है
    prapadyante | take refuge | शरण लेते हैं
    anya-devatāḥ | in other gods | दूसरे देवताओं की
    tam | this | उस
    tam | or that | उस विशेष
    niyamam | observance | नियम को
    āsthāya | following | अपनाकर
    prakṛtyā | by nature | स्वभाव से
    niyatāḥ | ruled | वश में हुए
    svayā | their own | अपने

- verse: 21
  speaker: Krishna
  lines:
    - यो यो यां यां तनुं भक्तः श्रद्धयार्चितुमिच्छति
    - तस्य तस्याचलां श्रद्धां तामेव विदधाम्यहम्
  en: >-
    Whoever the devotee, and whatever the form he wishes to worship with faith, I make that very faith of his unwavering.
  hi: >-
    जो-जो भक्त जिस-जिस रूप को श्रद्धा से पूजना चाहता है, उस-उस भक्त की उसी श्रद्धा को मैं अचल कर देता हूँ।
  words: |
    yaḥ | whichever | जो
    yaḥ | any at all | जो भी
    yām | whatever | जिस
    yām | of any kind | जिस भी
    tanum | form | रूप को
    bhaktaḥ | devotee | भक्त
    śraddhayā | with faith | श्रद्धा से
    arcitum | to worship | पूजना
    icchati | wishes | चाहता है
    tasya | of that one | उसकी
    tasya | of each one | उस प्रत्येक की
    acalām | unwavering | अचल
    śraddhām | faith | श्रद्धा को
    tām | that | उस
    eva | very | ही
    vidadhāmi | make | कर देता हूँ
    aham | I | मैं

- verse: 22
  speaker: Krishna
  lines:
    - स तया श्रद्धया युक्तस्तस्याराधनमीहते
    - लभते च ततः कामान्मयैव विहितान्हि तान्
  en: >-
    Holding that faith, he seeks to worship that form, and from it he gains the things he desires, which are in truth granted by me alone.
  hi: >-
    वह उस श्रद्धा से युक्त होकर उस रूप की आराधना में लगता है और उससे वे इच्छित भोग पाता है, जो वास्तव में मेरे ही द्वारा नियत किए गए हैं।
  words: |
    saḥ | he | वह
    tayā | with that | उस
    śraddhayā | faith | श्रद्धा से
    yuktaḥ | joined | युक्त होकर
    tasya | of that form | उस रूप की
    ārādhanam | the worship | आराधना
    īhate | seeks | करना चाहता है
    labhate | gains | पाता है
    ca | and | और
    tataḥ | from it | उससे
    kāmān | desires | इच्छित भोगों को
    mayā | by me | मेरे द्वारा
    eva | alone | ही
    vihitān | granted | नियत किए हुए
    hi | in truth | वास्तव में
    tān | those | उन

- verse: 23
  speaker: Krishna
  lines:
    - अन्तवत्तु फलं तेषां तद्भवत्यल्पमेधसाम्
    - देवान्देवयजो यान्ति मद्भक्ता यान्ति मामपि
  en: >-
    But the fruit that these people of little understanding gain has an end. Those who worship the gods go to the gods, and my devotees come to me.
  hi: >-
    परंतु उन अल्प बुद्धि वालों का वह फल नाशवान होता है। देवताओं को पूजने वाले देवताओं को प्राप्त होते हैं, और मेरे भक्त मुझे ही प्राप्त होते हैं।
  words: |
    antavat | having an end | नाशवान
    tu | but | परंतु
    phalam | fruit | फल
    teṣām | of those | उन
    tat | that | वह
    bhavati | is | होता है
    alpa-medhasām | of people of little understanding | अल्प बुद्धि वालों का
    devān | to the gods | देवताओं को
    deva-yajaḥ | worshippers of the gods | देवताओं को पूजने वाले
    yānti | go | प्राप्त होते हैं
    mat-bhaktāḥ | my devotees | मेरे भक्त
    yānti | come | प्राप्त होते हैं
    mām | to me | मुझे
    api | for their part | ही

- verse: 24
  speaker: Krishna
  lines:
    - अव्यक्तं व्यक्तिमापन्नं मन्यन्ते मामबुद्धयः
    - परं भावमजानन्तो ममाव्ययमनुत्तमम्
  en: >-
    Those without understanding think that I, the unmanifest, have become manifest. They do not know my higher being, which is changeless and unsurpassed.
  hi: >-
    मेरे अविनाशी और सर्वोत्तम परम भाव को न जानते हुए बुद्धिहीन लोग मुझ अव्यक्त को व्यक्त रूप में आया हुआ मानते हैं।
  words: |
    avyaktam | the unmanifest | अव्यक्त
    vyaktim | into manifestation | व्यक्त रूप में
    āpannam | having come | आया हुआ
    manyante | think | मानते हैं
    mām | me | मुझे
    abuddhayaḥ | those without understanding | बुद्धिहीन लोग
    param | higher | परम
    bhāvam | being | भाव को
    ajānantaḥ | not knowing | न जानते हुए
    mama | my | मेरे
    avyayam | changeless | अविनाशी
    anuttamam | unsurpassed | सर्वोत्तम

- verse: 25
  speaker: Krishna
  lines:
    - नाहं प्रकाशः सर्वस्य योगमायासमावृतः
    - मूढोऽयं नाभिजानाति लोको मामजमव्ययम्
  en: >-
    Veiled by the maya of my yoga, I am not revealed to all. This deluded world does not recognise me as unborn and changeless.
  hi: >-
    योगमाया से ढका हुआ मैं सबके सामने प्रकट नहीं होता। यह मूढ़ संसार मुझ अजन्मा और अविनाशी को नहीं पहचानता।
  words: |
    na | not | नहीं
    aham | I | मैं
    prakāśaḥ | revealed | प्रकट
    sarvasya | to all | सबके लिए
    yoga-māyā-samāvṛtaḥ | veiled by the maya of yoga | योगमाया से ढका हुआ
    mūḍhaḥ | deluded | मूढ़
    ayam | this | यह
    na | not | नहीं
    abhijānāti | recognises | पहचानता है
    lokaḥ | world | संसार
    mām | me | मुझ
    ajam | as unborn | अजन्मा को
    avyayam | as changeless | अविनाशी को

- verse: 26
  speaker: Krishna
  lines:
    - वेदाहं समतीतानि वर्तमानानि चार्जुन
    - भविष्याणि च भूतानि मां तु वेद न कश्चन
  en: >-
    I know the beings that have passed away, Arjuna, those that now exist and those that are yet to be, but no one knows me.
  hi: >-
    हे अर्जुन, जो प्राणी पहले हो चुके हैं, जो अभी हैं और जो आगे होंगे, उन्हें मैं जानता हूँ; परंतु मुझे कोई नहीं जानता।
  words: |
    veda | know | जानता हूँ
    aham | I | मैं
    samatītāni | that have passed away | बीत चुके
    vartamānāni | that now exist | वर्तमान
    ca | and | और
    arjuna | O Arjuna | हे अर्जुन
    bhaviṣyāṇi | that are yet to be | आगे होने वाले
    ca | and | और
    bhūtāni | the beings | प्राणियों को
    mām | me | मुझे
    tu | but | परंतु
    veda | knows | जानता है
    na | not | नहीं
    kaścana | anyone | कोई भी

- verse: 27
  speaker: Krishna
  lines:
    - इच्छाद्वेषसमुत्थेन द्वन्द्वमोहेन भारत
    - सर्वभूतानि सम्मोहं सर्गे यान्ति परन्तप
  en: >-
    Through the delusion of opposites that springs from desire and aversion, Bharata, all beings fall into bewilderment at birth, scorcher of foes.
  hi: >-
    हे भारत, हे परंतप, इच्छा और द्वेष से उत्पन्न द्वंद्वों के मोह के कारण सब प्राणी जन्म लेते ही गहरे भ्रम में पड़ जाते हैं।
  words: |
    icchā-dveṣa-samutthena | springing from desire and aversion | इच्छा और द्वेष से उत्पन्न
    dvandva-mohena | through the delusion of opposites | द्वंद्वों के मोह से
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    sarva-bhūtāni | all beings | सब प्राणी
    sammoham | into bewilderment | गहरे भ्रम में
    sarge | at birth | जन्म के समय
    yānti | fall | पड़ जाते हैं
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)

- verse: 28
  speaker: Krishna
  lines:
    - येषां त्वन्तगतं पापं जनानां पुण्यकर्मणाम्
    - ते द्वन्द्वमोहनिर्मुक्ता भजन्ते मां दृढव्रताः
  en: >-
    But people of good deeds whose sin has come to an end are freed from the delusion of opposites, and worship me, firm in their vows.
  hi: >-
    परंतु पुण्य कर्म करने वाले जिन लोगों का पाप समाप्त हो गया है, वे द्वंद्वों के मोह से मुक्त होकर दृढ़ व्रत के साथ मुझे भजते हैं।
  words: |
    yeṣām | whose | जिन
    tu | but | परंतु
    anta-gatam | has come to an end | समाप्त हो गया है
    pāpam | sin | पाप
    janānām | of people | लोगों का
    puṇya-karmaṇām | of good deeds | पुण्य कर्म करने वाले
    te | they | वे
    dvandva-moha-nirmuktāḥ | freed from the delusion of opposites | द्वंद्वों के मोह से मुक्त
    bhajante | worship | भजते हैं
    mām | me | मुझे
    dṛḍha-vratāḥ | firm in their vows | दृढ़ व्रत वाले

- verse: 29
  speaker: Krishna
  lines:
    - जरामरणमोक्षाय मामाश्रित्य यतन्ति ये
    - ते ब्रह्म तद्विदुः कृत्स्नमध्यात्मं कर्म चाखिलम्
  en: >-
    Those who take refuge in me and strive for liberation from old age and death know that Brahman, the whole of the inner Self, and all of action.
  hi: >-
    जो मेरा आश्रय लेकर बुढ़ापे और मृत्यु से छूटने के लिए प्रयत्न करते हैं, वे उस ब्रह्म को, संपूर्ण अध्यात्म को और समस्त कर्म को जान लेते हैं।
  words: |
    jarā-maraṇa-mokṣāya | for liberation from age and death | बुढ़ापे और मृत्यु से छूटने को
    mām | in me | मेरा
    āśritya | taking refuge | आश्रय लेकर
    yatanti | strive | प्रयत्न करते हैं
    ye | who | जो
    te | they | वे
    brahma | Brahman | ब्रह्म को
    tat | that | उस
    viduḥ | know | जानते हैं
    kṛtsnam | the whole of | संपूर्ण
    adhyātmam | the inner Self | अध्यात्म को
    karma | action | कर्म को
    ca | and | और
    akhilam | all of | समस्त

- verse: 30
  speaker: Krishna
  lines:
    - साधिभूताधिदैवं मां साधियज्ञं च ये विदुः
    - प्रयाणकालेऽपि च मां ते विदुर्युक्तचेतसः
  en: >-
    Those who know me together with the principle of beings, the principle of the gods and the principle of sacrifice, their minds steadfast in yoga, know me even at the hour of death.
  hi: >-
    जो मुझे अधिभूत, अधिदैव और अधियज्ञ सहित जानते हैं, वे योगयुक्त चित्त वाले लोग अंतकाल में भी मुझे जानते हैं।
  words: |
    sa-adhibhūta-adhidaivam | with the principles of beings and gods | अधिभूत और अधिदैव सहित
    mām | me | मुझे
    sa-adhiyajñam | with the principle of sacrifice | अधियज्ञ सहित
    ca | and | और
    ye | who | जो
    viduḥ | know | जानते हैं
    prayāṇa-kāle | at the hour of death | अंतकाल में
    api | even | भी
    ca | and | और
    mām | me | मुझे
    te | they | वे
    viduḥ | know | जानते हैं
    yukta-cetasaḥ | with minds steadfast in yoga | योगयुक्त चित्त वाले
