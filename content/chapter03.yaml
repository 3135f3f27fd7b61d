- verse: 1
  speaker: Arjuna
  lines:
    - ज्यायसी चेत्कर्मणस्ते मता बुद्धिर्जनार्दन
    - तत्किं कर्मणि घोरे मां नियोजयसि केशव
  en: >-
    If you hold understanding to be greater than action, Janardana, then why do you set me to this terrible action, Keshava?
  hi: >-
    हे जनार्दन, यदि आप बुद्धि को कर्म से श्रेष्ठ मानते हैं, तो हे केशव, मुझे इस घोर कर्म में क्यों लगाते हैं?
  words: |
    jyāyasī | greater | श्रेष्ठ
    cet | if | यदि
    karmaṇaḥ | than action | कर्म से
    te | by you | आपके द्वारा
    matā | is considered | मानी गई है
    buddhiḥ | understanding | बुद्धि
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)
    tat | then | तो
    kim | why | क्यों
    karmaṇi | to an action | कर्म में
    ghore | terrible | घोर
    mām | me | मुझे
    niyojayasi | do you set | लगाते हैं
    keśava | O Keshava (Krishna) | हे केशव (कृष्ण)

- verse: 2
  speaker: Arjuna
  lines:
    - व्यामिश्रेणेव वाक्येन बुद्धिं मोहयसीव मे
    - तदेकं वद निश्चित्य येन श्रेयोऽहमाप्नुयाम्
  en: >-
    With words that appear mixed, you seem to confuse my understanding. So decide, and tell me the one way by which I may reach the highest good.
  hi: >-
    आप मिले-जुले लगने वाले वचनों से मानो मेरी बुद्धि को भ्रम में डाल रहे हैं। इसलिए निश्चय करके वह एक बात कहिए, जिससे मैं कल्याण पा सकूँ।
  words: |
    vyāmiśreṇa | with mixed | मिले-जुले
    iva | seemingly | जैसे
    vākyena | with speech | वचन से
    buddhim | understanding | बुद्धि को
    mohayasi | you confuse | भ्रमित कर रहे हैं
    iva | as it were | मानो
    me | my | मेरी
    tat | so | इसलिए
    ekam | one thing | एक बात
    vada | tell | कहिए
    niścitya | having decided | निश्चय करके
    yena | by which | जिससे
    śreyaḥ | the highest good | कल्याण को
    aham | I | मैं
    āpnuyām | may reach | पा सकूँ

- verse: 3
  speaker: Krishna
  lines:
    - लोकेऽस्मिन्द्विविधा निष्ठा पुरा प्रोक्ता मयानघ
    - ज्ञानयोगेन साङ्ख्यानां कर्मयोगेन योगिनाम्
  en: >-
    Long ago, sinless one, I taught a twofold path in this world: the yoga of knowledge for the followers of Sankhya, and the yoga of action for the yogis.
  hi: >-
    हे निष्पाप, इस लोक में मैंने पूर्वकाल में दो प्रकार की निष्ठा बताई थी: सांख्य के साधकों की ज्ञानयोग से और योगियों की कर्मयोग से।
  words: |
    loke | in the world | लोक में
    asmin | in this | इस
    dvi-vidhā | twofold | दो प्रकार की
    niṣṭhā | path of commitment | निष्ठा
    purā | long ago | पूर्वकाल में
    proktā | was taught | बताई गई है
    mayā | by me | मेरे द्वारा
    anagha | O sinless one (Arjuna) | हे निष्पाप (अर्जुन)
    jñāna-yogena | by the yoga of knowledge | ज्ञानयोग से
    sāṅkhyānām | for the followers of Sankhya | सांख्य के साधकों की
    karma-yogena | by the yoga of action | कर्मयोग से
    yoginām | for the yogis | योगियों की

- verse: 4
  speaker: Krishna
  lines:
    - न कर्मणामनारम्भान्नैष्कर्म्यं पुरुषोऽश्नुते
    - न च संन्यसनादेव सिद्धिं समधिगच्छति
  en: >-
    A person does not gain freedom from action by leaving actions unbegun, nor reach perfection merely by renouncing.
  hi: >-
    मनुष्य न तो कर्मों का आरंभ न करने से निष्कर्मता पाता है, और न केवल संन्यास ले लेने से सिद्धि तक पहुँचता है।
  words: |
    na | not | नहीं
    karmaṇām | of actions | कर्मों का
    anārambhāt | by not beginning | आरंभ न करने से
    naiṣkarmyam | freedom from action | निष्कर्मता को
    puruṣaḥ | a person | मनुष्य
    aśnute | gains | पाता है
    na | not | न
    ca | and | और
    saṃnyasanāt | by renouncing | संन्यास लेने से
    eva | merely | केवल
    siddhim | perfection | सिद्धि को
    samadhigacchati | reaches | प्राप्त करता है

- verse: 5
  speaker: Krishna
  lines:
    - न हि कश्चित्क्षणमपि जातु तिष्ठत्यकर्मकृत्
    - कार्यते ह्यवशः कर्म सर्वः प्रकृतिजैर्गुणैः
  en: >-
    For no one ever stays even a moment without acting. Everyone is made to act, helplessly, by the gunas born of nature.
  hi: >-
    कोई भी कभी क्षण भर भी कर्म किए बिना नहीं रहता, क्योंकि प्रकृति से उत्पन्न गुण सबको विवश करके कर्म कराते हैं।
  words: |
    na | not | नहीं
    hi | for | क्योंकि
    kaścit | anyone | कोई
    kṣaṇam | for a moment | क्षण भर
    api | even | भी
    jātu | ever | कभी
    tiṣṭhati | stays | रहता है
    akarma-kṛt | without doing action | कर्म किए बिना
    kāryate | is made to do | करने में लगाया जाता है
    hi | indeed | निश्चय ही
    avaśaḥ | helpless | विवश होकर
    karma | action | कर्म
    sarvaḥ | everyone | हर कोई
    prakṛti-jaiḥ | born of nature | प्रकृति से उत्पन्न
    guṇaiḥ | by the gunas | गुणों द्वारा

- verse: 6
  speaker: Krishna
  lines:
    - कर्मेन्द्रियाणि संयम्य य आस्ते मनसा स्मरन्
    - इन्द्रियार्थान्विमूढात्मा मिथ्याचारः स उच्यते
  en: >-
    One who holds back the organs of action, yet sits recalling the sense objects in his mind, is deluded at heart and is called a hypocrite.
  hi: >-
    जो कर्मेंद्रियों को रोककर मन से इंद्रियों के विषयों को याद करता बैठा रहता है, वह मूढ़ मन वाला मनुष्य मिथ्याचारी कहलाता है।
  words: |
    karma-indriyāṇi | the organs of action | कर्मेंद्रियों को
    saṃyamya | having held back | रोककर
    yaḥ | who | जो
    āste | sits | बैठा रहता है
    manasā | with the mind | मन से
    smaran | recalling | याद करता हुआ
    indriya-arthān | the sense objects | इंद्रियों के विषयों को
    vimūḍha-ātmā | deluded in mind | मूढ़ मन वाला
    mithyā-ācāraḥ | a hypocrite | मिथ्याचारी
    saḥ | he | वह
    ucyate | is called | कहलाता है

- verse: 7
  speaker: Krishna
  lines:
    - यस्त्विन्द्रियाणि मनसा नियम्यारभतेऽर्जुन
    - कर्मेन्द्रियैः कर्मयोगमसक्तः स विशिष्यते
  en: >-
    But one who governs the senses with the mind, Arjuna, and without attachment takes up the yoga of action with the organs of action, stands higher.
  hi: >-
    परंतु हे अर्जुन, जो मन से इंद्रियों को वश में करके, अनासक्त रहकर कर्मेंद्रियों से कर्मयोग में लगता है, वह श्रेष्ठ है।
  words: |
    yaḥ | who | जो
    tu | but | परंतु
    indriyāṇi | the senses | इंद्रियों को
    manasā | with the mind | मन से
    niyamya | having governed | वश में करके
    ārabhate | takes up | आरंभ करता है
    arjuna | O Arjuna | हे अर्जुन
    karma-indriyaiḥ | with the organs of action | कर्मेंद्रियों से
    karma-yogam | the yoga of action | कर्मयोग को
    asaktaḥ | unattached | अनासक्त रहकर
    saḥ | he | वह
    viśiṣyate | stands higher | श्रेष्ठ है

- verse: 8
  speaker: Krishna
  lines:
    - नियतं कुरु कर्म त्वं कर्म ज्यायो ह्यकर्मणः
    - शरीरयात्रापि च ते न प्रसिद्ध्येदकर्मणः
  en: >-
    Do the action that is assigned to you, for action is better than inaction. You could not even keep your body going through inaction.
  hi: >-
    तुम अपना नियत कर्म करो, क्योंकि कर्म अकर्म से श्रेष्ठ है। कर्म न करने से तो तुम्हारे शरीर का निर्वाह भी नहीं हो सकेगा।
  words: |
    niyatam | assigned | नियत
    kuru | do | करो
    karma | action | कर्म
    tvam | you | तुम
    karma | action | कर्म
    jyāyaḥ | is better | श्रेष्ठ है
    hi | for | क्योंकि
    akarmaṇaḥ | than inaction | अकर्म से
    śarīra-yātrā | the upkeep of the body | शरीर का निर्वाह
    api | even | भी
    ca | and | और
    te | your | तुम्हारे
    na | not | नहीं
    prasiddhyet | would succeed | हो सकेगा
    akarmaṇaḥ | through inaction | कर्म न करने से

- verse: 9
  speaker: Krishna
  lines:
    - यज्ञार्थात्कर्मणोऽन्यत्र लोकोऽयं कर्मबन्धनः
    - तदर्थं कर्म कौन्तेय मुक्तसङ्गः समाचर
  en: >-
    Action binds this world, all except action done as sacrifice. So act with that purpose, son of Kunti, free from attachment.
  hi: >-
    यज्ञ के लिए किए गए कर्म को छोड़कर अन्य कर्मों से यह संसार बँधता है। हे कुंतीपुत्र, तुम आसक्ति से मुक्त होकर यज्ञ के लिए भली-भाँति कर्म करो।
  words: |
    yajña-arthāt | done for sacrifice | यज्ञ के लिए किए गए
    karmaṇaḥ | from action | कर्म से
    anyatra | apart | अलग
    lokaḥ | world | संसार
    ayam | this | यह
    karma-bandhanaḥ | is bound by action | कर्म से बँधा है
    tat-artham | for that purpose | उसके लिए
    karma | action | कर्म
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    mukta-saṅgaḥ | free from attachment | आसक्ति से मुक्त होकर
    samācara | perform well | भली-भाँति करो

- verse: 10
  speaker: Krishna
  lines:
    - सहयज्ञाः प्रजाः सृष्ट्वा पुरोवाच प्रजापतिः
    - अनेन प्रसविष्यध्वमेष वोऽस्त्विष्टकामधुक्
  en: >-
    In the beginning Prajapati brought forth creatures together with sacrifice, and said, “By this you shall multiply. Let this be the cow that yields all you desire.”
  hi: >-
    आदि काल में प्रजापति ने यज्ञ के साथ प्रजाओं को रचकर कहा, “इससे तुम फलो-फूलो। यह तुम्हें मनचाहे भोग देने वाली कामधेनु हो।”
  words: |
    saha-yajñāḥ | together with sacrifice | यज्ञ के साथ
    prajāḥ | creatures | प्रजाओं को
    sṛṣṭvā | having brought forth | रचकर
    purā | in the beginning | आदि काल में
    uvāca | said | कहा
    prajā-patiḥ | Prajapati (lord of creatures) | प्रजापति ने
    anena | by this | इससे
    prasaviṣyadhvam | you shall multiply | तुम फलो-फूलो
    eṣaḥ | this | यह
    vaḥ | for you | तुम्हारे लिए
    astu | let it be | हो
    iṣṭa-kāma-dhuk | the cow yielding cherished desires | मनचाहे भोग देने वाली कामधेनु

- verse: 11
  speaker: Krishna
  lines:
    - देवान्भावयतानेन ते देवा भावयन्तु वः
    - परस्परं भावयन्तः श्रेयः परमवाप्स्यथ
  en: >-
    “Nourish the gods with this, and may those gods nourish you. By nourishing each other you will reach the highest good.”
  hi: >-
    “इससे तुम देवताओं का पोषण करो और वे देवता तुम्हारा पोषण करें। एक-दूसरे का पोषण करते हुए तुम परम कल्याण पाओगे।”
  words: |
    devān | the gods | देवताओं को
    bhāvayata | nourish | पुष्ट करो
    anena | with this | इससे
    te | those | वे
    devāḥ | gods | देवता
    bhāvayantu | may they nourish | पुष्ट करें
    vaḥ | you | तुम्हें
    parasparam | each other | एक-दूसरे को
    bhāvayantaḥ | nourishing | पुष्ट करते हुए
    śreyaḥ | the good | कल्याण को
    param | highest | परम
    avāpsyatha | you will reach | तुम पाओगे

- verse: 12
  speaker: Krishna
  lines:
    - इष्टान्भोगान्हि वो देवा दास्यन्ते यज्ञभाविताः
    - तैर्दत्तानप्रदायैभ्यो यो भुङ्क्ते स्तेन एव सः
  en: >-
    “Nourished by sacrifice, the gods will surely give you the enjoyments you wish for.” Whoever enjoys their gifts without giving to them is simply a thief.
  hi: >-
    “यज्ञ से पुष्ट हुए देवता तुम्हें मनचाहे भोग अवश्य देंगे।” उनके दिए भोगों को जो उन्हें अर्पित किए बिना भोगता है, वह चोर ही है।
  words: |
    iṣṭān | wished-for | मनचाहे
    bhogān | enjoyments | भोग
    hi | surely | अवश्य
    vaḥ | to you | तुम्हें
    devāḥ | the gods | देवता
    dāsyante | will give | देंगे
    yajña-bhāvitāḥ | nourished by sacrifice | यज्ञ से पुष्ट हुए
    taiḥ | by them | उनके द्वारा
    dattān | the things given | दिए भोगों को
    apradāya | without giving | अर्पित किए बिना
    ebhyaḥ | to them | उन्हें
    yaḥ | who | जो
    bhuṅkte | enjoys | भोगता है
    stenaḥ | a thief | चोर
    eva | simply | ही
    saḥ | he | वह

- verse: 13
  speaker: Krishna
  lines:
    - यज्ञशिष्टाशिनः सन्तो मुच्यन्ते सर्वकिल्बिषैः
    - भुञ्जते ते त्वघं पापा ये पचन्त्यात्मकारणात्
  en: >-
    Good people, who eat what is left from the sacrifice, are freed from all guilt. But the sinful, who cook for their own sake, eat sin.
  hi: >-
    यज्ञ से बचा अन्न खाने वाले सज्जन सब पापों से छूट जाते हैं। परंतु जो पापी अपने ही लिए पकाते हैं, वे पाप खाते हैं।
  words: |
    yajña-śiṣṭa-āśinaḥ | eating what sacrifice leaves | यज्ञ से बचा खाने वाले
    santaḥ | good people | सज्जन
    mucyante | are freed | छूट जाते हैं
    sarva-kilbiṣaiḥ | from all guilt | सब पापों से
    bhuñjate | eat | खाते हैं
    te | those | वे
    tu | but | परंतु
    agham | sin | पाप को
    pāpāḥ | sinful people | पापी
    ye | who | जो
    pacanti | cook | पकाते हैं
    ātma-kāraṇāt | for their own sake | अपने लिए

- verse: 14
  speaker: Krishna
  lines:
    - अन्नाद्भवन्ति भूतानि पर्जन्यादन्नसम्भवः
    - यज्ञाद्भवति पर्जन्यो यज्ञः कर्मसमुद्भवः
  en: >-
    Beings come from food, and food comes from rain. Rain comes from sacrifice, and sacrifice arises from action.
  hi: >-
    प्राणी अन्न से उत्पन्न होते हैं और अन्न वर्षा से उपजता है। वर्षा यज्ञ से होती है और यज्ञ कर्म से उत्पन्न होता है।
  words: |
    annāt | from food | अन्न से
    bhavanti | come to be | उत्पन्न होते हैं
    bhūtāni | beings | प्राणी
    parjanyāt | from rain | वर्षा से
    anna-sambhavaḥ | the arising of food | अन्न की उत्पत्ति
    yajñāt | from sacrifice | यज्ञ से
    bhavati | comes | होती है
    parjanyaḥ | rain | वर्षा
    yajñaḥ | sacrifice | यज्ञ
    karma-samudbhavaḥ | arises from action | कर्म से उत्पन्न है

- verse: 15
  speaker: Krishna
  lines:
    - कर्म ब्रह्मोद्भवं विद्धि ब्रह्माक्षरसमुद्भवम्
    - तस्मात्सर्वगतं ब्रह्म नित्यं यज्ञे प्रतिष्ठितम्
  en: >-
    Know that action arises from Brahman, and Brahman arises from the imperishable. Therefore Brahman, which pervades all, is always established in sacrifice.
  hi: >-
    कर्म को ब्रह्म से उत्पन्न और ब्रह्म को अक्षर से उत्पन्न जानो। इसलिए सर्वव्यापी ब्रह्म सदा यज्ञ में प्रतिष्ठित है।
  words: |
    karma | action | कर्म को
    brahma-udbhavam | arising from Brahman (the Veda) | ब्रह्म (वेद) से उत्पन्न
    viddhi | know | जानो
    brahma | Brahman (the Veda) | ब्रह्म (वेद) को
    akṣara-samudbhavam | arising from the imperishable | अक्षर से उत्पन्न
    tasmāt | therefore | इसलिए
    sarva-gatam | all-pervading | सर्वव्यापी
    brahma | Brahman | ब्रह्म
    nityam | always | सदा
    yajñe | in sacrifice | यज्ञ में
    pratiṣṭhitam | is established | प्रतिष्ठित है

- verse: 16
  speaker: Krishna
  lines:
    - एवं प्रवर्तितं चक्रं नानुवर्तयतीह यः
    - अघायुरिन्द्रियारामो मोघं पार्थ स जीवति
  en: >-
    So the wheel was set turning. Whoever in this world does not keep it turning, leading a sinful life and delighting in the senses, lives in vain, Partha.
  hi: >-
    हे पार्थ, इस प्रकार चलाए गए चक्र को जो इस लोक में आगे नहीं चलाता, वह पापमय जीवन वाला और इंद्रियों में रमने वाला मनुष्य व्यर्थ जीता है।
  words: |
    evam | in this way | इस प्रकार
    pravartitam | set turning | चलाए गए
    cakram | the wheel | चक्र को
    na | not | नहीं
    anuvartayati | keeps turning | आगे चलाता
    iha | in this world | इस लोक में
    yaḥ | who | जो
    agha-āyuḥ | leading a sinful life | पापमय जीवन वाला
    indriya-ārāmaḥ | delighting in the senses | इंद्रियों में रमने वाला
    mogham | in vain | व्यर्थ
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    saḥ | he | वह
    jīvati | lives | जीता है

- verse: 17
  speaker: Krishna
  lines:
    - यस्त्वात्मरतिरेव स्यादात्मतृप्तश्च मानवः
    - आत्मन्येव च सन्तुष्टस्तस्य कार्यं न विद्यते
  en: >-
    But a person who delights only in the Self, who is satisfied with the Self and content in the Self alone, has nothing that must be done.
  hi: >-
    परंतु जो मनुष्य आत्मा में ही रमता है, आत्मा से तृप्त है और आत्मा में ही संतुष्ट है, उसके लिए कोई कर्तव्य नहीं रहता।
  words: |
    yaḥ | who | जो
    tu | but | परंतु
    ātma-ratiḥ | delighting in the Self | आत्मा में रमने वाला
    eva | only | ही
    syāt | may be | हो
    ātma-tṛptaḥ | satisfied with the Self | आत्मा से तृप्त
    ca | and | और
    mānavaḥ | a person | मनुष्य
    ātmani | in the Self | आत्मा में
    eva | alone | ही
    ca | and | और
    santuṣṭaḥ | content | संतुष्ट
    tasya | for him | उसके लिए
    kāryam | anything to be done | कर्तव्य
    na | not | नहीं
    vidyate | there is | रहता

- verse: 18
  speaker: Krishna
  lines:
    - नैव तस्य कृतेनार्थो नाकृतेनेह कश्चन
    - न चास्य सर्वभूतेषु कश्चिदर्थव्यपाश्रयः
  en: >-
    Such a person has nothing at all to gain here by what is done, or by what is left undone, and depends on no being for any purpose.
  hi: >-
    इस लोक में उसे न कर्म करने से कोई प्रयोजन है, न कर्म न करने से। और किसी भी प्रयोजन के लिए वह किसी प्राणी पर निर्भर नहीं रहता।
  words: |
    na | not | न
    eva | at all | ही
    tasya | for him | उसका
    kṛtena | by what is done | कर्म करने से
    arthaḥ | gain | प्रयोजन
    na | nor | न
    akṛtena | by what is undone | कर्म न करने से
    iha | here | इस लोक में
    kaścana | any | कोई
    na | not | नहीं
    ca | and | और
    asya | for him | इसकी
    sarva-bhūteṣu | among all beings | सब प्राणियों में
    kaścit | any | कोई
    artha-vyapāśrayaḥ | dependence for a purpose | प्रयोजन के लिए निर्भरता

- verse: 19
  speaker: Krishna
  lines:
    - तस्मादसक्तः सततं कार्यं कर्म समाचर
    - असक्तो ह्याचरन्कर्म परमाप्नोति पूरुषः
  en: >-
    Therefore always do what must be done, without attachment. For a person who acts without attachment reaches the Supreme.
  hi: >-
    इसलिए तुम अनासक्त रहकर निरंतर अपना कर्तव्य कर्म भली-भाँति करो, क्योंकि अनासक्त होकर कर्म करने वाला मनुष्य परम पद पाता है।
  words: |
    tasmāt | therefore | इसलिए
    asaktaḥ | unattached | अनासक्त रहकर
    satatam | always | निरंतर
    kāryam | that must be done | करने योग्य
    karma | the action | कर्म
    samācara | perform well | भली-भाँति करो
    asaktaḥ | unattached | अनासक्त होकर
    hi | for | क्योंकि
    ācaran | performing | करता हुआ
    karma | action | कर्म
    param | the Supreme | परम पद को
    āpnoti | reaches | पाता है
    pūruṣaḥ | a person | मनुष्य

- verse: 20
  speaker: Krishna
  lines:
    - कर्मणैव हि संसिद्धिमास्थिता जनकादयः
    - लोकसङ्ग्रहमेवापि सम्पश्यन्कर्तुमर्हसि
  en: >-
    For it was through action alone that Janaka and others reached perfection. Even if you look only to holding the world together, you ought to act.
  hi: >-
    जनक आदि ने कर्म से ही पूर्ण सिद्धि पाई थी। केवल लोक की व्यवस्था बनाए रखने की दृष्टि से भी तुम्हें कर्म करना चाहिए।
  words: |
    karmaṇā | through action | कर्म से
    eva | alone | ही
    hi | for | क्योंकि
    saṃsiddhim | perfection | पूर्ण सिद्धि को
    āsthitāḥ | reached | प्राप्त हुए
    janaka-ādayaḥ | Janaka and others | जनक आदि
    loka-saṅgraham | holding the world together | लोक की व्यवस्था को
    eva | only | ही
    api | even | भी
    sampaśyan | looking to | देखते हुए
    kartum | to act | कर्म करना
    arhasi | you ought | तुम्हें चाहिए

- verse: 21
  speaker: Krishna
  lines:
    - यद्यदाचरति श्रेष्ठस्तत्तदेवेतरो जनः
    - स यत्प्रमाणं कुरुते लोकस्तदनुवर्तते
  en: >-
    Whatever a great person does, other people do the same. The world follows the standard that he sets.
  hi: >-
    जैसा आचरण श्रेष्ठ मनुष्य का होता है, ठीक वैसा ही दूसरे लोग भी करते हैं। वह जो आदर्श स्थापित करता है, संसार उसी का अनुसरण करता है।
  words: |
    yat | whatever | जो
    yat | whatever | जो भी
    ācarati | does | आचरण करता है
    śreṣṭhaḥ | a great person | श्रेष्ठ मनुष्य
    tat | that | वह
    tat | that same thing | वह
    eva | exactly | ही
    itaraḥ | other | दूसरे
    janaḥ | people | लोग
    saḥ | he | वह
    yat | whichever | जो
    pramāṇam | standard | आदर्श
    kurute | sets | स्थापित करता है
    lokaḥ | the world | संसार
    tat | that | उसका
    anuvartate | follows | अनुसरण करता है

- verse: 22
  speaker: Krishna
  lines:
    - न मे पार्थास्ति कर्तव्यं त्रिषु लोकेषु किञ्चन
    - नानवाप्तमवाप्तव्यं वर्त एव च कर्मणि
  en: >-
    In the three worlds, Partha, there is nothing that I must do, and nothing to gain that I have not gained. Yet I continue in action.
  hi: >-
    हे पार्थ, तीनों लोकों में मेरा कोई कर्तव्य नहीं है, और ऐसा भी कुछ नहीं है जो मुझे मिला न हो और पाना बाकी हो। फिर भी मैं कर्म में लगा ही रहता हूँ।
  words: |
    na | not | नहीं
    me | for me | मेरा
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    asti | there is | है
    kartavyam | to be done | कर्तव्य
    triṣu | in the three | तीनों
    lokeṣu | in the worlds | लोकों में
    kiñcana | anything | कोई
    na | nor | न
    anavāptam | anything not gained | अप्राप्त
    avāptavyam | to be gained | पाने योग्य
    varte | I continue | मैं लगा रहता हूँ
    eva | still | ही
    ca | and yet | फिर भी
    karmaṇi | in action | कर्म में

- verse: 23
  speaker: Krishna
  lines:
    - यदि ह्यहं न वर्तेयं जातु कर्मण्यतन्द्रितः
    - मम वर्त्मानुवर्तन्ते मनुष्याः पार्थ सर्वशः
  en: >-
    For if I ever failed to continue tirelessly in action, Partha, people would follow my path in every way.
  hi: >-
    क्योंकि हे पार्थ, यदि मैं कभी आलस्य छोड़कर कर्म में न लगा रहूँ, तो मनुष्य सब प्रकार से मेरे ही मार्ग पर चलने लगें।
  words: |
    yadi | if | यदि
    hi | for | क्योंकि
    aham | I | मैं
    na | not | न
    varteyam | were to continue | लगा रहूँ
    jātu | ever | कभी
    karmaṇi | in action | कर्म में
    atandritaḥ | tireless | आलस्य छोड़कर
    mama | my | मेरे
    vartma | path | मार्ग का
    anuvartante | follow | अनुसरण करते हैं
    manuṣyāḥ | people | मनुष्य
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sarvaśaḥ | in every way | सब प्रकार से

- verse: 24
  speaker: Krishna
  lines:
    - उत्सीदेयुरिमे लोका न कुर्यां कर्म चेदहम्
    - सङ्करस्य च कर्ता स्यामुपहन्यामिमाः प्रजाः
  en: >-
    If I did not act, these worlds would collapse. I would be the maker of disorder, and would destroy these creatures.
  hi: >-
    यदि मैं कर्म न करूँ, तो ये लोक नष्ट हो जाएँ, और मैं अव्यवस्था फैलाने वाला बनूँ तथा इन प्रजाओं का नाश कर डालूँ।
  words: |
    utsīdeyuḥ | would collapse | नष्ट हो जाएँ
    ime | these | ये
    lokāḥ | worlds | लोक
    na | not | न
    kuryām | were to do | करूँ
    karma | action | कर्म
    cet | if | यदि
    aham | I | मैं
    saṅkarasya | of mixing and disorder | संकरता और अव्यवस्था का
    ca | and | और
    kartā | the maker | करने वाला
    syām | I would be | बनूँ
    upahanyām | I would destroy | नष्ट कर डालूँ
    imāḥ | these | इन
    prajāḥ | creatures | प्रजाओं को

- verse: 25
  speaker: Krishna
  lines:
    - सक्ताः कर्मण्यविद्वांसो यथा कुर्वन्ति भारत
    - कुर्याद्विद्वांस्तथासक्तश्चिकीर्षुर्लोकसङ्ग्रहम्
  en: >-
    Just as the unwise act, attached to their action, Bharata, so the wise one should act, but unattached, wishing to hold the world together.
  hi: >-
    हे भारत, जैसे अज्ञानी लोग कर्म में आसक्त होकर कर्म करते हैं, वैसे ही ज्ञानी को लोक की व्यवस्था बनाए रखने की इच्छा से अनासक्त रहकर कर्म करना चाहिए।
  words: |
    saktāḥ | attached | आसक्त
    karmaṇi | to action | कर्म में
    avidvāṃsaḥ | the unwise | अज्ञानी लोग
    yathā | just as | जैसे
    kurvanti | act | कर्म करते हैं
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    kuryāt | should act | कर्म करे
    vidvān | the wise one | ज्ञानी
    tathā | so | वैसे ही
    asaktaḥ | unattached | अनासक्त रहकर
    cikīrṣuḥ | wishing to bring about | बनाए रखने का इच्छुक
    loka-saṅgraham | the world’s holding together | लोक की व्यवस्था को

- verse: 26
  speaker: Krishna
  lines:
    - न बुद्धिभेदं जनयेदज्ञानां कर्मसङ्गिनाम्
    - जोषयेत्सर्वकर्माणि विद्वान्युक्तः समाचरन्
  en: >-
    The wise one should not unsettle the understanding of the ignorant, who are attached to action. Steadfast in yoga as he acts, he should lead them to take joy in all their actions.
  hi: >-
    जो अज्ञानी कर्म में आसक्त हैं, उनकी बुद्धि में ज्ञानी दुविधा पैदा न करे। वह स्वयं योगयुक्त होकर भली-भाँति आचरण करते हुए उन्हें सब कर्मों में प्रीति से लगाए।
  words: |
    na | not | न
    buddhi-bhedam | an unsettling of understanding | बुद्धि में दुविधा
    janayet | should cause | पैदा करे
    ajñānām | of the ignorant | अज्ञानियों की
    karma-saṅginām | of those attached to action | कर्म में आसक्त लोगों की
    joṣayet | should lead them to enjoy | प्रीति से करवाए
    sarva-karmāṇi | all actions | सब कर्म
    vidvān | the wise one | ज्ञानी
    yuktaḥ | steadfast in yoga | योगयुक्त होकर
    samācaran | acting well | भली-भाँति आचरण करता हुआ

- verse: 27
  speaker: Krishna
  lines:
    - प्रकृतेः क्रियमाणानि गुणैः कर्माणि सर्वशः
    - अहङ्कारविमूढात्मा कर्ताहमिति मन्यते
  en: >-
    In every case, actions are done by the gunas of nature. One whose mind is deluded by ego thinks, “I am the doer.”
  hi: >-
    कर्म सब प्रकार से प्रकृति के गुणों द्वारा किए जाते हैं, पर जिसका मन अहंकार से मोहित है, वह मानता है, “मैं कर्ता हूँ।”
  words: |
    prakṛteḥ | of nature | प्रकृति के
    kriyamāṇāni | being done | किए जाते हुए
    guṇaiḥ | by the gunas | गुणों द्वारा
    karmāṇi | actions | कर्म
    sarvaśaḥ | in every case | सब प्रकार से
    ahaṅkāra-vimūḍha-ātmā | one with mind deluded by ego | अहंकार से मोहित मन वाला
    kartā | the doer | कर्ता
    aham | I am | मैं हूँ
    iti | thus | ऐसा
    manyate | thinks | मानता है

- verse: 28
  speaker: Krishna
  lines:
    - तत्त्ववित्तु महाबाहो गुणकर्मविभागयोः
    - गुणा गुणेषु वर्तन्त इति मत्वा न सज्जते
  en: >-
    But one who knows the truth about the divisions of gunas and actions, mighty-armed one, understands that gunas are acting upon gunas, and does not become attached.
  hi: >-
    परंतु हे महाबाहु, जो गुणों और कर्मों के विभाग का तत्त्व जानता है, वह समझता है कि गुण ही गुणों में कार्य कर रहे हैं, और इसलिए आसक्त नहीं होता।
  words: |
    tattva-vit | one who knows the truth | तत्त्व जानने वाला
    tu | but | परंतु
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    guṇa-karma-vibhāgayoḥ | of the divisions of gunas and actions | गुणों और कर्मों के विभाग का
    guṇāḥ | the gunas | गुण
    guṇeṣu | upon the gunas | गुणों में
    vartante | act | कार्य करते हैं
    iti | thus | ऐसा
    matvā | having understood | समझकर
    na | not | नहीं
    sajjate | becomes attached | आसक्त होता

- verse: 29
  speaker: Krishna
  lines:
    - प्रकृतेर्गुणसम्मूढाः सज्जन्ते गुणकर्मसु
    - तानकृत्स्नविदो मन्दान्कृत्स्नविन्न विचालयेत्
  en: >-
    Those deluded by the gunas of nature become attached to the actions of the gunas. One who knows the whole should not unsettle these slow-minded people, who know only a part.
  hi: >-
    प्रकृति के गुणों से मोहित लोग गुणों के कर्मों में आसक्त रहते हैं। पूरा जानने वाला उन अधूरा जानने वाले मंदबुद्धि लोगों को विचलित न करे।
  words: |
    prakṛteḥ | of nature | प्रकृति के
    guṇa-sammūḍhāḥ | those deluded by the gunas | गुणों से मोहित लोग
    sajjante | become attached | आसक्त होते हैं
    guṇa-karmasu | to the gunas’ actions | गुणों के कर्मों में
    tān | those | उन
    akṛtsna-vidaḥ | not knowing the whole | अधूरा जानने वाले
    mandān | slow-minded people | मंदबुद्धि लोगों को
    kṛtsna-vit | one who knows the whole | पूरा जानने वाला
    na | not | न
    vicālayet | should unsettle | विचलित करे

- verse: 30
  speaker: Krishna
  lines:
    - मयि सर्वाणि कर्माणि संन्यस्याध्यात्मचेतसा
    - निराशीर्निर्ममो भूत्वा युध्यस्व विगतज्वरः
  en: >-
    Give up all actions to me, with your mind on the Self. Be free from expectation and from the sense of “mine”, let your fever go, and fight.
  hi: >-
    आत्मा में लगे चित्त से सब कर्म मुझे सौंपकर, आशा और ममता से रहित होकर, संताप छोड़कर युद्ध करो।
  words: |
    mayi | to me | मुझमें
    sarvāṇi | all | सब
    karmāṇi | actions | कर्मों को
    saṃnyasya | having given up | अर्पित करके
    adhyātma-cetasā | with mind on the Self | आत्मा में लगे चित्त से
    nirāśīḥ | free from expectation | आशारहित
    nirmamaḥ | free from possessiveness | ममतारहित
    bhūtvā | having become | होकर
    yudhyasva | fight | युद्ध करो
    vigata-jvaraḥ | with your fever gone | संताप से मुक्त होकर

- verse: 31
  speaker: Krishna
  lines:
    - ये मे मतमिदं नित्यमनुतिष्ठन्ति मानवाः
    - श्रद्धावन्तोऽनसूयन्तो मुच्यन्ते तेऽपि कर्मभिः
  en: >-
    People who always practise this teaching of mine, with faith and without finding fault, are also freed from their actions.
  hi: >-
    जो मनुष्य श्रद्धा रखते हुए और दोष न ढूँढ़ते हुए सदा मेरे इस मत का पालन करते हैं, वे भी कर्मों से मुक्त हो जाते हैं।
  words: |
    ye | who | जो
    me | my | मेरे
    matam | teaching | मत का
    idam | this | इस
    nityam | always | सदा
    anutiṣṭhanti | practise | पालन करते हैं
    mānavāḥ | people | मनुष्य
    śraddhāvantaḥ | having faith | श्रद्धा रखने वाले
    anasūyantaḥ | not finding fault | दोष न ढूँढ़ते हुए
    mucyante | are freed | मुक्त हो जाते हैं
    te | they | वे
    api | also | भी
    karmabhiḥ | from actions | कर्मों से

- verse: 32
  speaker: Krishna
  lines:
    - ये त्वेतदभ्यसूयन्तो नानुतिष्ठन्ति मे मतम्
    - सर्वज्ञानविमूढांस्तान्विद्धि नष्टानचेतसः
  en: >-
    But as for those who find fault with this teaching of mine and do not practise it, know that they are deluded in all knowledge, without sense, and lost.
  hi: >-
    परंतु जो मेरे इस मत में दोष निकालते हैं और इसका पालन नहीं करते, उन विवेकहीन लोगों को समस्त ज्ञान में भ्रमित और नष्ट हुआ जानो।
  words: |
    ye | who | जो
    tu | but | परंतु
    etat | this | इस
    abhyasūyantaḥ | finding fault | दोष निकालते हुए
    na | not | नहीं
    anutiṣṭhanti | practise | पालन करते
    me | my | मेरे
    matam | teaching | मत का
    sarva-jñāna-vimūḍhān | deluded in all knowledge | समस्त ज्ञान में भ्रमित
    tān | them | उन्हें
    viddhi | know | जानो
    naṣṭān | lost | नष्ट हुआ
    acetasaḥ | without sense | विवेकहीन

- verse: 33
  speaker: Krishna
  lines:
    - सदृशं चेष्टते स्वस्याः प्रकृतेर्ज्ञानवानपि
    - प्रकृतिं यान्ति भूतानि निग्रहः किं करिष्यति
  en: >-
    Even one who has knowledge behaves in keeping with his own nature. Beings follow their nature. What will suppression achieve?
  hi: >-
    ज्ञानी भी अपने स्वभाव के अनुरूप ही चेष्टा करता है। प्राणी अपने स्वभाव के पीछे चलते हैं। इसमें दमन क्या करेगा?
  words: |
    sadṛśam | in keeping | अनुरूप
    ceṣṭate | behaves | चेष्टा करता है
    svasyāḥ | with his own | अपने
    prakṛteḥ | with nature | स्वभाव के
    jñānavān | one who has knowledge | ज्ञानी
    api | even | भी
    prakṛtim | their nature | स्वभाव की ओर
    yānti | follow | जाते हैं
    bhūtāni | beings | प्राणी
    nigrahaḥ | suppression | दमन
    kim | what | क्या
    kariṣyati | will achieve | करेगा

- verse: 34
  speaker: Krishna
  lines:
    - इन्द्रियस्येन्द्रियस्यार्थे रागद्वेषौ व्यवस्थितौ
    - तयोर्न वशमागच्छेत्तौ ह्यस्य परिपन्थिनौ
  en: >-
    Attraction and aversion are lodged in the object of every sense. One should not fall into their power, for these two lie in wait along one’s path.
  hi: >-
    प्रत्येक इंद्रिय के विषय में राग और द्वेष बसे हुए हैं। मनुष्य उनके वश में न आए, क्योंकि वे दोनों उसके मार्ग के लुटेरे हैं।
  words: |
    indriyasya | of one sense | इंद्रिय के
    indriyasya | of each sense | प्रत्येक इंद्रिय के
    arthe | in the object | विषय में
    rāga-dveṣau | attraction and aversion | राग और द्वेष
    vyavasthitau | are lodged | बसे हुए हैं
    tayoḥ | of those two | उन दोनों के
    na | not | न
    vaśam | into the power | वश में
    āgacchet | one should come | आए
    tau | those two | वे दोनों
    hi | for | क्योंकि
    asya | his | इसके
    paripanthinau | enemies along the path | मार्ग के लुटेरे

- verse: 35
  speaker: Krishna
  lines:
    - श्रेयान्स्वधर्मो विगुणः परधर्मात्स्वनुष्ठितात्
    - स्वधर्मे निधनं श्रेयः परधर्मो भयावहः
  en: >-
    One’s own dharma, even if imperfect, is better than another’s dharma done well. It is better to meet one’s end in one’s own dharma; another’s dharma brings fear.
  hi: >-
    भली-भाँति निभाए गए दूसरे के धर्म से अपना धर्म श्रेष्ठ है, चाहे उसमें कमी ही हो। अपने धर्म में मरना भी श्रेयस्कर है; दूसरे का धर्म भय लाता है।
  words: |
    śreyān | is better | श्रेष्ठ है
    sva-dharmaḥ | one’s own dharma | अपना धर्म
    viguṇaḥ | though imperfect | कमी वाला भी
    para-dharmāt | than another’s dharma | दूसरे के धर्म से
    su-anuṣṭhitāt | done well | भली-भाँति निभाए गए
    sva-dharme | in one’s own dharma | अपने धर्म में
    nidhanam | death | मरना
    śreyaḥ | is better | श्रेयस्कर है
    para-dharmaḥ | another’s dharma | दूसरे का धर्म
    bhaya-āvahaḥ | brings fear | भय लाने वाला है

- verse: 36
  speaker: Arjuna
  lines:
    - अथ केन प्रयुक्तोऽयं पापं चरति पूरुषः
    - अनिच्छन्नपि वार्ष्णेय बलादिव नियोजितः
  en: >-
    Then what drives a person to commit sin, Varshneya, even against his will, as though compelled by force?
  hi: >-
    हे वार्ष्णेय, तो फिर यह मनुष्य न चाहते हुए भी किससे प्रेरित होकर पाप करता है, मानो उसे बलपूर्वक उसमें लगा दिया गया हो?
  words: |
    atha | then | तो फिर
    kena | by what | किससे
    prayuktaḥ | driven | प्रेरित होकर
    ayam | this | यह
    pāpam | sin | पाप
    carati | commits | करता है
    pūruṣaḥ | person | मनुष्य
    anicchan | unwilling | न चाहते हुए
    api | even | भी
    vārṣṇeya | O Varshneya (Krishna) | हे वार्ष्णेय (कृष्ण)
    balāt | by force | बलपूर्वक
    iva | as though | मानो
    niyojitaḥ | compelled | लगाया गया

- verse: 37
  speaker: Krishna
  lines:
    - काम एष क्रोध एष रजोगुणसमुद्भवः
    - महाशनो महापाप्मा विद्ध्येनमिह वैरिणम्
  en: >-
    It is desire, it is anger, arising from the guna of rajas. It is ravenous and deeply sinful. Know it as the enemy here.
  hi: >-
    यह कामना है, यही क्रोध है, जो रजोगुण से उत्पन्न होता है। यह बहुत खाने वाला और महापापी है। इस संसार में इसी को वैरी जानो।
  words: |
    kāmaḥ | desire | कामना
    eṣaḥ | it is | यह है
    krodhaḥ | anger | क्रोध
    eṣaḥ | it is | यह है
    rajaḥ-guṇa-samudbhavaḥ | arising from the guna of rajas | रजोगुण से उत्पन्न
    mahā-aśanaḥ | a great devourer | बहुत खाने वाला
    mahā-pāpmā | greatly sinful | महापापी
    viddhi | know | जानो
    enam | it | इसको
    iha | here | इस संसार में
    vairiṇam | as the enemy | वैरी

- verse: 38
  speaker: Krishna
  lines:
    - धूमेनाव्रियते वह्निर्यथादर्शो मलेन च
    - यथोल्बेनावृतो गर्भस्तथा तेनेदमावृतम्
  en: >-
    As fire is covered by smoke and a mirror by dirt, as an unborn child is wrapped in its membrane, so this knowledge is covered by desire.
  hi: >-
    जैसे धुएँ से आग और मैल से दर्पण ढक जाता है, और जैसे झिल्ली से गर्भ ढका रहता है, वैसे ही उस कामना से यह ज्ञान ढका हुआ है।
  words: |
    dhūmena | by smoke | धुएँ से
    āvriyate | is covered | ढक जाती है
    vahniḥ | fire | आग
    yathā | as | जैसे
    ādarśaḥ | a mirror | दर्पण
    malena | by dirt | मैल से
    ca | and | और
    yathā | as | जैसे
    ulbena | by the membrane | झिल्ली से
    āvṛtaḥ | is wrapped | ढका रहता है
    garbhaḥ | an unborn child | गर्भ
    tathā | so | वैसे ही
    tena | by it (desire) | उस (कामना) से
    idam | this (knowledge) | यह (ज्ञान)
    āvṛtam | is covered | ढका हुआ है

- verse: 39
  speaker: Krishna
  lines:
    - आवृतं ज्ञानमेतेन ज्ञानिनो नित्यवैरिणा
    - कामरूपेण कौन्तेय दुष्पूरेणानलेन च
  en: >-
    Desire is the form this enemy takes, son of Kunti, a fire hard to satisfy. It is the constant foe of the wise, and it covers knowledge.
  hi: >-
    हे कुंतीपुत्र, ज्ञानी का यह नित्य वैरी कामना के रूप में है और कठिनाई से तृप्त होने वाली आग है। इसी ने ज्ञान को ढक रखा है।
  words: |
    āvṛtam | is covered | ढका हुआ है
    jñānam | knowledge | ज्ञान
    etena | by this | इस
    jñāninaḥ | of the wise one | ज्ञानी के
    nitya-vairiṇā | by the constant enemy | नित्य वैरी से
    kāma-rūpeṇa | in the form of desire | कामना के रूप वाले
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    duṣpūreṇa | hard to satisfy | कठिनाई से तृप्त होने वाली
    analena | by a fire | आग से
    ca | and | और

- verse: 40
  speaker: Krishna
  lines:
    - इन्द्रियाणि मनो बुद्धिरस्याधिष्ठानमुच्यते
    - एतैर्विमोहयत्येष ज्ञानमावृत्य देहिनम्
  en: >-
    This enemy is said to dwell in the senses, the mind and the intellect. Through these it covers knowledge and deludes the embodied one.
  hi: >-
    इंद्रियाँ, मन और बुद्धि इस वैरी के निवास-स्थान कहे जाते हैं। इन्हीं के द्वारा ज्ञान को ढककर यह देहधारी को मोह में डालता है।
  words: |
    indriyāṇi | the senses | इंद्रियाँ
    manaḥ | the mind | मन
    buddhiḥ | the intellect | बुद्धि
    asya | its | इसका
    adhiṣṭhānam | seat | निवास-स्थान
    ucyate | is said to be | कहा जाता है
    etaiḥ | through these | इनके द्वारा
    vimohayati | deludes | मोह में डालता है
    eṣaḥ | it | यह
    jñānam | knowledge | ज्ञान को
    āvṛtya | having covered | ढककर
    dehinam | the embodied one | देहधारी को

- verse: 41
  speaker: Krishna
  lines:
    - तस्मात्त्वमिन्द्रियाण्यादौ नियम्य भरतर्षभ
    - पाप्मानं प्रजहि ह्येनं ज्ञानविज्ञाननाशनम्
  en: >-
    Therefore, best of the Bharatas, first govern the senses, and then strike down this sinful thing that destroys knowledge and realisation.
  hi: >-
    इसलिए हे भरतश्रेष्ठ, तुम पहले इंद्रियों को वश में करके ज्ञान और विज्ञान का नाश करने वाली इस पापमयी कामना को अवश्य मार डालो।
  words: |
    tasmāt | therefore | इसलिए
    tvam | you | तुम
    indriyāṇi | the senses | इंद्रियों को
    ādau | first | पहले
    niyamya | having governed | वश में करके
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)
    pāpmānam | sinful thing | पापी को
    prajahi | strike down | मार डालो
    hi | indeed | अवश्य
    enam | this | इस
    jñāna-vijñāna-nāśanam | destroying knowledge and realisation | ज्ञान और विज्ञान के नाशक

- verse: 42
  speaker: Krishna
  lines:
    - इन्द्रियाणि पराण्याहुरिन्द्रियेभ्यः परं मनः
    - मनसस्तु परा बुद्धिर्यो बुद्धेः परतस्तु सः
  en: >-
    They say the senses are high. Higher than the senses is the mind, and higher than the mind is the intellect. But what is beyond the intellect is the Self.
  hi: >-
    इंद्रियों को श्रेष्ठ कहते हैं। इंद्रियों से श्रेष्ठ मन है, मन से श्रेष्ठ बुद्धि है, और जो बुद्धि से भी परे है, वह आत्मा है।
  words: |
    indriyāṇi | the senses | इंद्रियों को
    parāṇi | high | श्रेष्ठ
    āhuḥ | they call | कहते हैं
    indriyebhyaḥ | than the senses | इंद्रियों से
    param | higher | श्रेष्ठ
    manaḥ | the mind | मन
    manasaḥ | than the mind | मन से
    tu | and | और
    parā | higher | श्रेष्ठ
    buddhiḥ | the intellect | बुद्धि
    yaḥ | who | जो
    buddheḥ | than the intellect | बुद्धि से
    parataḥ | further beyond | परे
    tu | but | परंतु
    saḥ | he (the Self) | वह (आत्मा)

- verse: 43
  speaker: Krishna
  lines:
    - एवं बुद्धेः परं बुद्ध्वा संस्तभ्यात्मानमात्मना
    - जहि शत्रुं महाबाहो कामरूपं दुरासदम्
  en: >-
    Knowing in this way what is beyond the intellect, and steadying yourself by your own self, mighty-armed one, slay the enemy that takes the form of desire and is so hard to overcome.
  hi: >-
    हे महाबाहु, इस प्रकार जो बुद्धि से परे है उसे जानकर और अपने द्वारा अपने को स्थिर करके, इस कामनारूपी दुर्जय शत्रु को मार डालो।
  words: |
    evam | in this way | इस प्रकार
    buddheḥ | than the intellect | बुद्धि से
    param | what is higher | जो परे है उसे
    buddhvā | having known | जानकर
    saṃstabhya | having steadied | स्थिर करके
    ātmānam | yourself | अपने को
    ātmanā | by your own self | अपने द्वारा
    jahi | slay | मार डालो
    śatrum | the enemy | शत्रु को
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    kāma-rūpam | in the form of desire | कामनारूपी
    durāsadam | hard to overcome | दुर्जय
