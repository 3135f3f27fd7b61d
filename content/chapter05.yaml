- verse: 1
  speaker: Arjuna
  lines:
    - संन्यासं कर्मणां कृष्ण पुनर्योगं च शंससि
    - यच्छ्रेय एतयोरेकं तन्मे ब्रूहि सुनिश्चितम्
  en: >-
    You praise the renunciation of actions, Krishna, and then again you praise yoga. Tell me for certain which one of these two is better.
  hi: >-
    हे कृष्ण, आप कर्मों के संन्यास की प्रशंसा करते हैं और फिर योग की भी। इन दोनों में जो एक श्रेयस्कर हो, वह मुझे निश्चित रूप से बताइए।
  words: |
    saṃnyāsam | renunciation | संन्यास की
    karmaṇām | of actions | कर्मों के
    kṛṣṇa | O Krishna | हे कृष्ण
    punaḥ | then again | फिर
    yogam | yoga | योग की
    ca | and | और
    śaṃsasi | you praise | आप प्रशंसा करते हैं
    yat | which | जो
    śreyaḥ | is better | श्रेयस्कर हो
    etayoḥ | of these two | इन दोनों में
    ekam | one | एक
    tat | that | वह
    me | to me | मुझे
    brūhi | tell | बताइए
    su-niścitam | for certain | निश्चित रूप से

- verse: 2
  speaker: Krishna
  lines:
    - संन्यासः कर्मयोगश्च निःश्रेयसकरावुभौ
    - तयोस्तु कर्मसंन्यासात्कर्मयोगो विशिष्यते
  en: >-
    Renunciation and the yoga of action both lead to the highest good. But of the two, the yoga of action is better than the renunciation of action.
  hi: >-
    संन्यास और कर्मयोग दोनों परम कल्याण करने वाले हैं। परंतु उन दोनों में कर्मों के संन्यास से कर्मयोग श्रेष्ठ है।
  words: |
    saṃnyāsaḥ | renunciation | संन्यास
    karma-yogaḥ | the yoga of action | कर्मयोग
    ca | and | और
    niḥśreyasa-karau | lead to the highest good | परम कल्याण करने वाले
    ubhau | both | दोनों
    tayoḥ | of the two | उन दोनों में
    tu | but | परंतु
    karma-saṃnyāsāt | than renunciation of action | कर्मों के संन्यास से
    karma-yogaḥ | the yoga of action | कर्मयोग
    viśiṣyate | is better | श्रेष्ठ है

- verse: 3
  speaker: Krishna
  lines:
    - ज्ञेयः स नित्यसंन्यासी यो न द्वेष्टि न काङ्क्षति
    - निर्द्वन्द्वो हि महाबाहो सुखं बन्धात्प्रमुच्यते
  en: >-
    One who neither hates nor craves should be known as a constant renouncer. For, being free from the pairs of opposites, mighty-armed one, he is easily released from bondage.
  hi: >-
    जो न द्वेष करता है और न आकांक्षा, उसे सदा संन्यासी समझना चाहिए, क्योंकि हे महाबाहु, द्वंद्वों से रहित मनुष्य सहज ही बंधन से छूट जाता है।
  words: |
    jñeyaḥ | should be known | समझने योग्य है
    saḥ | he | वह
    nitya-saṃnyāsī | as a constant renouncer | सदा संन्यासी
    yaḥ | who | जो
    na | neither | न
    dveṣṭi | hates | द्वेष करता है
    na | nor | न
    kāṅkṣati | craves | आकांक्षा करता है
    nirdvandvaḥ | one free from opposites | द्वंद्वों से रहित मनुष्य
    hi | for | क्योंकि
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    sukham | easily | सहज ही
    bandhāt | from bondage | बंधन से
    pramucyate | is released | छूट जाता है

- verse: 4
  speaker: Krishna
  lines:
    - साङ्ख्ययोगौ पृथग्बालाः प्रवदन्ति न पण्डिताः
    - एकमप्यास्थितः सम्यगुभयोर्विन्दते फलम्
  en: >-
    It is the childish, not the learned, who speak of Sankhya and yoga as separate. Whoever is rightly established in even one of them finds the fruit of both.
  hi: >-
    सांख्य और योग को नासमझ लोग अलग-अलग बताते हैं, पंडित नहीं। जो एक में भी ठीक से स्थित है, वह दोनों का फल पाता है।
  words: |
    sāṅkhya-yogau | Sankhya and yoga | सांख्य और योग को
    pṛthak | as separate | अलग-अलग
    bālāḥ | the childish | नासमझ लोग
    pravadanti | speak of | बताते हैं
    na | not | नहीं
    paṇḍitāḥ | the learned | पंडित
    ekam | in one | एक में
    api | even | भी
    āsthitaḥ | one who is established | स्थित मनुष्य
    samyak | rightly | ठीक से
    ubhayoḥ | of both | दोनों का
    vindate | finds | पाता है
    phalam | the fruit | फल

- verse: 5
  speaker: Krishna
  lines:
    - यत्साङ्ख्यैः प्राप्यते स्थानं तद्योगैरपि गम्यते
    - एकं साङ्ख्यं च योगं च यः पश्यति स पश्यति
  en: >-
    The state that the followers of Sankhya attain is reached by the followers of yoga too. Whoever sees Sankhya and yoga as one truly sees.
  hi: >-
    सांख्य के साधक जो स्थान पाते हैं, वहीं योग के साधक भी पहुँचते हैं। जो सांख्य और योग को एक देखता है, वही वास्तव में देखता है।
  words: |
    yat | which | जो
    sāṅkhyaiḥ | by the followers of Sankhya | सांख्य के साधकों द्वारा
    prāpyate | is attained | पाया जाता है
    sthānam | state | स्थान
    tat | that | वह
    yogaiḥ | by the followers of yoga | योग के साधकों द्वारा
    api | too | भी
    gamyate | is reached | प्राप्त किया जाता है
    ekam | as one | एक
    sāṅkhyam | Sankhya | सांख्य को
    ca | and | और
    yogam | yoga | योग को
    ca | also | भी
    yaḥ | who | जो
    paśyati | sees | देखता है
    saḥ | he | वही
    paśyati | truly sees | वास्तव में देखता है

- verse: 6
  speaker: Krishna
  lines:
    - संन्यासस्तु महाबाहो दुःखमाप्तुमयोगतः
    - योगयुक्तो मुनिर्ब्रह्म नचिरेणाधिगच्छति
  en: >-
    But renunciation is hard to attain without yoga, mighty-armed one. The sage who is steadfast in yoga reaches Brahman before long.
  hi: >-
    परंतु हे महाबाहु, योग के बिना संन्यास को पाना कठिन है। योगयुक्त मुनि शीघ्र ही ब्रह्म को प्राप्त कर लेता है।
  words: |
    saṃnyāsaḥ | renunciation | संन्यास
    tu | but | परंतु
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    duḥkham | is hard | कठिन है
    āptum | to attain | पाना
    ayogataḥ | without yoga | योग के बिना
    yoga-yuktaḥ | steadfast in yoga | योगयुक्त
    muniḥ | the sage | मुनि
    brahma | Brahman | ब्रह्म को
    nacireṇa | before long | शीघ्र ही
    adhigacchati | reaches | प्राप्त कर लेता है

- verse: 7
  speaker: Krishna
  lines:
    - योगयुक्तो विशुद्धात्मा विजितात्मा जितेन्द्रियः
    - सर्वभूतात्मभूतात्मा कुर्वन्नपि न लिप्यते
  en: >-
    One who is steadfast in yoga and pure in mind, who has mastered himself and conquered the senses, whose Self has become the Self of all beings, is not stained even while acting.
  hi: >-
    जो योगयुक्त है, जिसका मन शुद्ध है, जिसने स्वयं को और इंद्रियों को जीत लिया है, और जिसकी आत्मा सब प्राणियों की आत्मा बन गई है, वह कर्म करते हुए भी लिप्त नहीं होता।
  words: |
    yoga-yuktaḥ | one steadfast in yoga | योगयुक्त
    viśuddha-ātmā | pure in mind | शुद्ध मन वाला
    vijita-ātmā | who has mastered himself | स्वयं को जीतने वाला
    jita-indriyaḥ | who has conquered the senses | इंद्रियों को जीतने वाला
    sarva-bhūta-ātma-bhūta-ātmā | whose Self has become all beings’ Self | जिसकी आत्मा सब प्राणियों की आत्मा है
    kurvan | acting | कर्म करते हुए
    api | even | भी
    na | not | नहीं
    lipyate | is stained | लिप्त होता

- verse: 8
  speaker: Krishna
  lines:
    - नैव किञ्चित्करोमीति युक्तो मन्येत तत्त्ववित्
    - पश्यञ्शृण्वन्स्पृशञ्जिघ्रन्नश्नन्गच्छन्स्वपञ्श्वसन्
  en: >-
    One who is steadfast in yoga and knows the truth should think, “I do nothing at all,” while seeing, hearing, touching, smelling, eating, walking, sleeping and breathing.
  hi: >-
    तत्त्व को जानने वाला योगयुक्त मनुष्य देखते, सुनते, छूते, सूँघते, खाते, चलते, सोते और साँस लेते हुए यही माने कि “मैं कुछ भी नहीं करता।”
  words: |
    na | not | नहीं
    eva | at all | बिलकुल
    kiñcit | anything | कुछ
    karomi | I do | मैं करता
    iti | thus | ऐसा
    yuktaḥ | one steadfast in yoga | योगयुक्त मनुष्य
    manyeta | should think | माने
    tattva-vit | who knows the truth | तत्त्व को जानने वाला
    paśyan | seeing | देखते हुए
    śṛṇvan | hearing | सुनते हुए
    spṛśan | touching | छूते हुए
    jighran | smelling | सूँघते हुए
    aśnan | eating | खाते हुए
    gacchan | walking | चलते हुए
    svapan | sleeping | सोते हुए
    śvasan | breathing | साँस लेते हुए

- verse: 9
  speaker: Krishna
  lines:
    - प्रलपन्विसृजन्गृह्णन्नुन्मिषन्निमिषन्नपि
    - इन्द्रियाणीन्द्रियार्थेषु वर्तन्त इति धारयन्
  en: >-
    Even while talking, letting go, taking hold, and opening and closing the eyes, he keeps in mind that the senses are moving among the sense objects.
  hi: >-
    बोलते, छोड़ते, ग्रहण करते, आँखें खोलते और मूँदते हुए भी वह यही धारणा रखता है कि इंद्रियाँ अपने विषयों में कार्य कर रही हैं।
  words: |
    pralapan | talking | बोलते हुए
    visṛjan | letting go | छोड़ते हुए
    gṛhṇan | taking hold | ग्रहण करते हुए
    unmiṣan | opening the eyes | आँखें खोलते हुए
    nimiṣan | closing the eyes | आँखें मूँदते हुए
    api | even | भी
    indriyāṇi | the senses | इंद्रियाँ
    indriya-artheṣu | among the sense objects | इंद्रियों के विषयों में
    vartante | are moving | कार्य कर रही हैं
    iti | thus | ऐसी
    dhārayan | keeping in mind | धारणा रखते हुए

- verse: 10
  speaker: Krishna
  lines:
    - ब्रह्मण्याधाय कर्माणि सङ्गं त्यक्त्वा करोति यः
    - लिप्यते न स पापेन पद्मपत्रमिवाम्भसा
  en: >-
    Whoever entrusts his actions to Brahman and acts without attachment is not stained by sin, just as water does not cling to a lotus leaf.
  hi: >-
    जो कर्मों को ब्रह्म में अर्पित करके और आसक्ति छोड़कर कर्म करता है, वह पाप से वैसे ही लिप्त नहीं होता जैसे कमल का पत्ता जल से।
  words: |
    brahmaṇi | to Brahman | ब्रह्म में
    ādhāya | having entrusted | अर्पित करके
    karmāṇi | actions | कर्मों को
    saṅgam | attachment | आसक्ति को
    tyaktvā | having given up | छोड़कर
    karoti | acts | कर्म करता है
    yaḥ | who | जो
    lipyate | is stained | लिप्त होता
    na | not | नहीं
    saḥ | he | वह
    pāpena | by sin | पाप से
    padma-patram | a lotus leaf | कमल का पत्ता
    iva | like | जैसे
    ambhasā | by water | जल से

- verse: 11
  speaker: Krishna
  lines:
    - कायेन मनसा बुद्ध्या केवलैरिन्द्रियैरपि
    - योगिनः कर्म कुर्वन्ति सङ्गं त्यक्त्वात्मशुद्धये
  en: >-
    Giving up attachment, yogis act with the body, with the mind, with the intellect, or even with the senses alone, in order to purify themselves.
  hi: >-
    योगी आसक्ति छोड़कर अपनी शुद्धि के लिए शरीर से, मन से, बुद्धि से और केवल इंद्रियों से भी कर्म करते हैं।
  words: |
    kāyena | with the body | शरीर से
    manasā | with the mind | मन से
    buddhyā | with the intellect | बुद्धि से
    kevalaiḥ | alone | केवल
    indriyaiḥ | with the senses | इंद्रियों से
    api | even | भी
    yoginaḥ | yogis | योगी
    karma | action | कर्म
    kurvanti | perform | करते हैं
    saṅgam | attachment | आसक्ति को
    tyaktvā | having given up | छोड़कर
    ātma-śuddhaye | to purify themselves | अपनी शुद्धि के लिए

- verse: 12
  speaker: Krishna
  lines:
    - युक्तः कर्मफलं त्यक्त्वा शान्तिमाप्नोति नैष्ठिकीम्
    - अयुक्तः कामकारेण फले सक्तो निबध्यते
  en: >-
    One who is steadfast in yoga gives up the fruit of action and gains lasting peace. One who is not steadfast is driven by desire, clings to the fruit, and is bound.
  hi: >-
    योगयुक्त मनुष्य कर्म का फल त्यागकर स्थायी शांति पाता है। जो योगयुक्त नहीं है, वह कामना की प्रेरणा से फल में आसक्त होकर बँध जाता है।
  words: |
    yuktaḥ | one steadfast in yoga | योगयुक्त मनुष्य
    karma-phalam | the fruit of action | कर्म के फल को
    tyaktvā | having given up | त्यागकर
    śāntim | peace | शांति को
    āpnoti | gains | पाता है
    naiṣṭhikīm | lasting | स्थायी
    ayuktaḥ | one not steadfast | जो योगयुक्त नहीं है
    kāma-kāreṇa | by the drive of desire | कामना की प्रेरणा से
    phale | to the fruit | फल में
    saktaḥ | attached | आसक्त होकर
    nibadhyate | is bound | बँध जाता है

- verse: 13
  speaker: Krishna
  lines:
    - सर्वकर्माणि मनसा संन्यस्यास्ते सुखं वशी
    - नवद्वारे पुरे देही नैव कुर्वन्न कारयन्
  en: >-
    Having renounced all actions with the mind, the embodied one, master of himself, rests happily in the city of nine gates, neither acting nor causing action.
  hi: >-
    स्वयं को वश में रखने वाला देहधारी मन से सब कर्मों का संन्यास करके, न कुछ करता हुआ और न कराता हुआ, नौ द्वारों वाले नगर में सुख से रहता है।
  words: |
    sarva-karmāṇi | all actions | सब कर्मों को
    manasā | with the mind | मन से
    saṃnyasya | having renounced | त्यागकर
    āste | rests | रहता है
    sukham | happily | सुख से
    vaśī | master of himself | स्वयं को वश में रखने वाला
    nava-dvāre | of nine gates | नौ द्वारों वाले
    pure | in the city (the body) | नगर (शरीर) में
    dehī | the embodied one | देहधारी
    na | neither | न
    eva | at all | ही
    kurvan | acting | करता हुआ
    na | nor | न
    kārayan | causing action | कराता हुआ

- verse: 14
  speaker: Krishna
  lines:
    - न कर्तृत्वं न कर्माणि लोकस्य सृजति प्रभुः
    - न कर्मफलसंयोगं स्वभावस्तु प्रवर्तते
  en: >-
    The lord does not create people’s agency, nor their actions, nor the link between action and its fruit. Rather, it is their own nature that is at work.
  hi: >-
    प्रभु न लोगों के कर्तापन को रचता है, न कर्मों को और न कर्म के साथ फल के संयोग को; बल्कि स्वभाव ही कार्य करता है।
  words: |
    na | neither | न
    kartṛtvam | agency, being the doer | कर्तापन को
    na | nor | न
    karmāṇi | actions | कर्मों को
    lokasya | of people | लोगों के
    sṛjati | creates | रचता है
    prabhuḥ | the lord | प्रभु
    na | nor | न
    karma-phala-saṃyogam | the link of action and fruit | कर्म और फल के संयोग को
    sva-bhāvaḥ | one’s own nature | स्वभाव
    tu | but | परंतु
    pravartate | is at work | कार्य करता है

- verse: 15
  speaker: Krishna
  lines:
    - नादत्ते कस्यचित्पापं न चैव सुकृतं विभुः
    - अज्ञानेनावृतं ज्ञानं तेन मुह्यन्ति जन्तवः
  en: >-
    The all-pervading one does not take on anyone’s sin, nor even their good deeds. Knowledge is covered by ignorance, and by that creatures are deluded.
  hi: >-
    वह सर्वव्यापी न किसी का पाप ग्रहण करता है और न पुण्य ही। ज्ञान अज्ञान से ढका हुआ है, उसी से जीव मोह में पड़ते हैं।
  words: |
    na | not | न
    ādatte | takes on | ग्रहण करता है
    kasyacit | anyone’s | किसी का
    pāpam | sin | पाप
    na | nor | न
    ca | and | और
    eva | even | ही
    sukṛtam | good deed | पुण्य
    vibhuḥ | the all-pervading one | सर्वव्यापी
    ajñānena | by ignorance | अज्ञान से
    āvṛtam | is covered | ढका हुआ है
    jñānam | knowledge | ज्ञान
    tena | by that | उससे
    muhyanti | are deluded | मोह में पड़ते हैं
    jantavaḥ | creatures | जीव

- verse: 16
  speaker: Krishna
  lines:
    - ज्ञानेन तु तदज्ञानं येषां नाशितमात्मनः
    - तेषामादित्यवज्ज्ञानं प्रकाशयति तत्परम्
  en: >-
    But for those whose ignorance has been destroyed by knowledge of the Self, knowledge shines like the sun and lights up the Supreme.
  hi: >-
    परंतु जिनका वह अज्ञान आत्मा के ज्ञान से नष्ट हो गया है, उनका ज्ञान सूर्य की तरह उस परम तत्त्व को प्रकाशित कर देता है।
  words: |
    jñānena | by knowledge | ज्ञान से
    tu | but | परंतु
    tat | that | वह
    ajñānam | ignorance | अज्ञान
    yeṣām | whose | जिनका
    nāśitam | has been destroyed | नष्ट हो गया है
    ātmanaḥ | of the Self | आत्मा के
    teṣām | their | उनका
    ādityavat | like the sun | सूर्य की तरह
    jñānam | knowledge | ज्ञान
    prakāśayati | lights up | प्रकाशित करता है
    tat | that | उस
    param | Supreme | परम तत्त्व को

- verse: 17
  speaker: Krishna
  lines:
    - तद्बुद्धयस्तदात्मानस्तन्निष्ठास्तत्परायणाः
    - गच्छन्त्यपुनरावृत्तिं ज्ञाननिर्धूतकल्मषाः
  en: >-
    With their understanding set on That, with That as their Self, grounded in That and holding That as their highest goal, their impurities shaken off by knowledge, they reach the state from which there is no return.
  hi: >-
    जिनकी बुद्धि उसी में लगी है, वही जिनकी आत्मा है, उसी में जिनकी निष्ठा है और वही जिनका परम लक्ष्य है, वे ज्ञान से पाप धुल जाने पर वहाँ पहुँचते हैं जहाँ से लौटना नहीं होता।
  words: |
    tat-buddhayaḥ | with understanding set on That | उसमें लगी बुद्धि वाले
    tat-ātmānaḥ | with That as their Self | वही जिनकी आत्मा है
    tat-niṣṭhāḥ | grounded in That | उसमें निष्ठा रखने वाले
    tat-parāyaṇāḥ | with That as highest goal | उसे परम लक्ष्य मानने वाले
    gacchanti | they go | पहुँचते हैं
    apunaḥ-āvṛttim | to the state without return | फिर न लौटने की स्थिति को
    jñāna-nirdhūta-kalmaṣāḥ | with impurities shaken off by knowledge | ज्ञान से धुले पापों वाले

- verse: 18
  speaker: Krishna
  lines:
    - विद्याविनयसम्पन्ने ब्राह्मणे गवि हस्तिनि
    - शुनि चैव श्वपाके च पण्डिताः समदर्शिनः
  en: >-
    The learned see the same in a brahmin rich in learning and humility, in a cow, in an elephant, and indeed in a dog and in an outcaste.
  hi: >-
    विद्या और विनय से संपन्न ब्राह्मण में, गाय में, हाथी में, कुत्ते में और चांडाल में भी पंडितजन समान दृष्टि रखते हैं।
  words: |
    vidyā-vinaya-sampanne | rich in learning and humility | विद्या और विनय से संपन्न
    brāhmaṇe | in a brahmin | ब्राह्मण में
    gavi | in a cow | गाय में
    hastini | in an elephant | हाथी में
    śuni | in a dog | कुत्ते में
    ca | and | और
    eva | indeed | भी
    śvapāke | in an outcaste | चांडाल में
    ca | and | और
    paṇḍitāḥ | the learned | पंडितजन
    sama-darśinaḥ | see the same | समान दृष्टि रखने वाले

- verse: 19
  speaker: Krishna
  lines:
    - इहैव तैर्जितः सर्गो येषां साम्ये स्थितं मनः
    - निर्दोषं हि समं ब्रह्म तस्माद्ब्रह्मणि ते स्थिताः
  en: >-
    Those whose minds rest in sameness have conquered the created world in this very life. For Brahman is flawless and the same in all, and therefore they rest in Brahman.
  hi: >-
    जिनका मन समता में स्थित है, उन्होंने इसी जीवन में संसार को जीत लिया है। क्योंकि ब्रह्म निर्दोष और सम है, इसलिए वे ब्रह्म में स्थित हैं।
  words: |
    iha | here, in this life | इस जीवन में
    eva | even | ही
    taiḥ | by them | उनके द्वारा
    jitaḥ | is conquered | जीत लिया गया है
    sargaḥ | the created world | संसार
    yeṣām | whose | जिनका
    sāmye | in sameness | समता में
    sthitam | rests | स्थित है
    manaḥ | mind | मन
    nirdoṣam | flawless | निर्दोष
    hi | for | क्योंकि
    samam | the same in all | सम
    brahma | Brahman | ब्रह्म
    tasmāt | therefore | इसलिए
    brahmaṇi | in Brahman | ब्रह्म में
    te | they | वे
    sthitāḥ | rest | स्थित हैं

- verse: 20
  speaker: Krishna
  lines:
    - न प्रहृष्येत्प्रियं प्राप्य नोद्विजेत्प्राप्य चाप्रियम्
    - स्थिरबुद्धिरसम्मूढो ब्रह्मविद्ब्रह्मणि स्थितः
  en: >-
    One should not be elated on meeting what is pleasant, nor shaken on meeting what is unpleasant. Steady in understanding and free from delusion, the knower of Brahman rests in Brahman.
  hi: >-
    मनुष्य प्रिय को पाकर हर्ष से न फूले और अप्रिय को पाकर उद्विग्न न हो। स्थिर बुद्धि वाला, मोहरहित ब्रह्मज्ञानी ब्रह्म में स्थित रहता है।
  words: |
    na | not | न
    prahṛṣyet | one should be elated | हर्ष से फूले
    priyam | what is pleasant | प्रिय को
    prāpya | on meeting | पाकर
    na | not | न
    udvijet | one should be shaken | उद्विग्न हो
    prāpya | on meeting | पाकर
    ca | and | और
    apriyam | what is unpleasant | अप्रिय को
    sthira-buddhiḥ | steady in understanding | स्थिर बुद्धि वाला
    asammūḍhaḥ | free from delusion | मोहरहित
    brahma-vit | the knower of Brahman | ब्रह्मज्ञानी
    brahmaṇi | in Brahman | ब्रह्म में
    sthitaḥ | rests | स्थित है

- verse: 21
  speaker: Krishna
  lines:
    - बाह्यस्पर्शेष्वसक्तात्मा विन्दत्यात्मनि यत्सुखम्
    - स ब्रह्मयोगयुक्तात्मा सुखमक्षयमश्नुते
  en: >-
    One whose mind is not attached to outer contacts finds the happiness that is in the Self. With his mind joined to Brahman through yoga, he enjoys happiness that never runs out.
  hi: >-
    जिसका मन बाहरी विषयों में आसक्त नहीं है, वह उस सुख को पाता है जो आत्मा में है। योग द्वारा ब्रह्म से जुड़े मन वाला वह मनुष्य अक्षय सुख भोगता है।
  words: |
    bāhya-sparśeṣu | to outer contacts | बाहरी विषयों में
    asakta-ātmā | one with unattached mind | अनासक्त मन वाला
    vindati | finds | पाता है
    ātmani | in the Self | आत्मा में
    yat | which | जो
    sukham | happiness | सुख
    saḥ | he | वह
    brahma-yoga-yukta-ātmā | with mind joined to Brahman through yoga | ब्रह्मयोग से युक्त मन वाला
    sukham | happiness | सुख को
    akṣayam | inexhaustible | अक्षय
    aśnute | enjoys | भोगता है

- verse: 22
  speaker: Krishna
  lines:
    - ये हि संस्पर्शजा भोगा दुःखयोनय एव ते
    - आद्यन्तवन्तः कौन्तेय न तेषु रमते बुधः
  en: >-
    For the enjoyments born of sense contact are only sources of sorrow. They have a beginning and an end, son of Kunti, and the wise one does not delight in them.
  hi: >-
    क्योंकि विषयों के संपर्क से उत्पन्न जो भोग हैं, वे दुःख के ही कारण हैं। हे कुंतीपुत्र, उनका आदि और अंत होता है; बुद्धिमान उनमें नहीं रमता।
  words: |
    ye | which | जो
    hi | for | क्योंकि
    saṃsparśa-jāḥ | born of sense contact | विषयों के संपर्क से उत्पन्न
    bhogāḥ | enjoyments | भोग
    duḥkha-yonayaḥ | sources of sorrow | दुःख के कारण
    eva | only | ही
    te | they | वे
    ādi-antavantaḥ | having a beginning and end | आदि और अंत वाले
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    na | not | नहीं
    teṣu | in them | उनमें
    ramate | delights | रमता
    budhaḥ | the wise one | बुद्धिमान

- verse: 23
  speaker: Krishna
  lines:
    - शक्नोतीहैव यः सोढुं प्राक्शरीरविमोक्षणात्
    - कामक्रोधोद्भवं वेगं स युक्तः स सुखी नरः
  en: >-
    Whoever can withstand the surge that rises from desire and anger, in this very life, before being released from the body, is steadfast in yoga. He is a happy person.
  hi: >-
    जो शरीर छूटने से पहले इसी जीवन में कामना और क्रोध से उठने वाले वेग को सह सकता है, वही योगयुक्त है, वही सुखी मनुष्य है।
  words: |
    śaknoti | is able | समर्थ होता है
    iha | here, in this life | इस जीवन में
    eva | even | ही
    yaḥ | who | जो
    soḍhum | to withstand | सहने में
    prāk | before | पहले
    śarīra-vimokṣaṇāt | release from the body | शरीर छूटने से
    kāma-krodha-udbhavam | rising from desire and anger | कामना और क्रोध से उठे
    vegam | the surge | वेग को
    saḥ | he | वह
    yuktaḥ | is steadfast in yoga | योगयुक्त है
    saḥ | he | वह
    sukhī | happy | सुखी
    naraḥ | a person | मनुष्य

- verse: 24
  speaker: Krishna
  lines:
    - योऽन्तःसुखोऽन्तरारामस्तथान्तर्ज्योतिरेव यः
    - स योगी ब्रह्मनिर्वाणं ब्रह्मभूतोऽधिगच्छति
  en: >-
    The yogi whose happiness is within, whose delight is within, and whose light comes only from within, becomes Brahman and reaches the nirvana of Brahman.
  hi: >-
    जिसका सुख भीतर है, जो भीतर रमता है और जिसका प्रकाश भी भीतर ही है, वह योगी ब्रह्मरूप होकर ब्रह्मनिर्वाण को प्राप्त करता है।
  words: |
    yaḥ | who | जो
    antaḥ-sukhaḥ | has happiness within | भीतर सुख वाला
    antaḥ-ārāmaḥ | has delight within | भीतर रमने वाला
    tathā | and also | तथा
    antaḥ-jyotiḥ | has light within | भीतर प्रकाश वाला
    eva | alone | ही
    yaḥ | who | जो
    saḥ | that | वह
    yogī | yogi | योगी
    brahma-nirvāṇam | the nirvana of Brahman | ब्रह्मनिर्वाण को
    brahma-bhūtaḥ | having become Brahman | ब्रह्मरूप होकर
    adhigacchati | reaches | प्राप्त करता है

- verse: 25
  speaker: Krishna
  lines:
    - लभन्ते ब्रह्मनिर्वाणमृषयः क्षीणकल्मषाः
    - छिन्नद्वैधा यतात्मानः सर्वभूतहिते रताः
  en: >-
    The seers whose impurities have worn away, whose doubts are cut through, who control themselves and delight in the good of all beings, gain the nirvana of Brahman.
  hi: >-
    जिनके पाप क्षीण हो गए हैं, जिनकी दुविधाएँ कट गई हैं, जिनका मन वश में है और जो सब प्राणियों के हित में लगे हैं, वे ऋषि ब्रह्मनिर्वाण पाते हैं।
  words: |
    labhante | gain | पाते हैं
    brahma-nirvāṇam | the nirvana of Brahman | ब्रह्मनिर्वाण को
    ṛṣayaḥ | the seers | ऋषि
    kṣīṇa-kalmaṣāḥ | whose impurities have worn away | जिनके पाप क्षीण हो गए
    chinna-dvaidhāḥ | whose doubts are cut through | जिनकी दुविधाएँ कट गईं
    yata-ātmānaḥ | self-controlled | संयमित मन वाले
    sarva-bhūta-hite | in the good of all beings | सब प्राणियों के हित में
    ratāḥ | delighting | लगे हुए

- verse: 26
  speaker: Krishna
  lines:
    - कामक्रोधवियुक्तानां यतीनां यतचेतसाम्
    - अभितो ब्रह्मनिर्वाणं वर्तते विदितात्मनाम्
  en: >-
    For seekers who are free from desire and anger, who have controlled their minds and have known the Self, the nirvana of Brahman is present on every side.
  hi: >-
    कामना और क्रोध से मुक्त, चित्त को वश में रखने वाले और आत्मा को जान चुके साधकों के लिए सब ओर ब्रह्मनिर्वाण विद्यमान है।
  words: |
    kāma-krodha-viyuktānām | free from desire and anger | कामना और क्रोध से मुक्त
    yatīnām | for striving seekers | साधकों के लिए
    yata-cetasām | whose minds are controlled | संयमित चित्त वालों के लिए
    abhitaḥ | on every side | सब ओर
    brahma-nirvāṇam | the nirvana of Brahman | ब्रह्मनिर्वाण
    vartate | is present | विद्यमान है
    vidita-ātmanām | for knowers of the Self | आत्मज्ञानियों के लिए

- verse: 27
  speaker: Krishna
  lines:
    - स्पर्शान्कृत्वा बहिर्बाह्यांश्चक्षुश्चैवान्तरे भ्रुवोः
    - प्राणापानौ समौ कृत्वा नासाभ्यन्तरचारिणौ
  en: >-
    He keeps outer contacts outside, fixes his gaze between the eyebrows, and balances the outward and inward breaths that move within the nostrils.
  hi: >-
    वह बाहरी विषयों को बाहर ही रखता है, दृष्टि को भौंहों के बीच टिकाता है, और नासिका के भीतर चलने वाले प्राण और अपान को सम करता है।
  words: |
    sparśān | sense contacts | विषयों को
    kṛtvā | having kept | रखकर
    bahiḥ | outside | बाहर
    bāhyān | outer | बाहरी
    cakṣuḥ | the gaze | दृष्टि को
    ca | and | और
    eva | just | ही
    antare | in the space between | बीच में
    bhruvoḥ | of the two eyebrows | दोनों भौंहों के
    prāṇa-apānau | the outward and inward breaths | प्राण और अपान को
    samau | balanced | सम
    kṛtvā | having made | करके
    nāsā-abhyantara-cāriṇau | moving within the nostrils | नासिका के भीतर चलने वाले

- verse: 28
  speaker: Krishna
  lines:
    - यतेन्द्रियमनोबुद्धिर्मुनिर्मोक्षपरायणः
    - विगतेच्छाभयक्रोधो यः सदा मुक्त एव सः
  en: >-
    The sage whose senses, mind and intellect are controlled, whose highest goal is liberation, and whose desire, fear and anger have gone, is truly free for ever.
  hi: >-
    जिसकी इंद्रियाँ, मन और बुद्धि वश में हैं, मोक्ष ही जिसका परम लक्ष्य है और जो इच्छा, भय तथा क्रोध से रहित है, वह मुनि सदा मुक्त ही है।
  words: |
    yata-indriya-manaḥ-buddhiḥ | with senses, mind and intellect controlled | संयमित इंद्रिय, मन और बुद्धि वाला
    muniḥ | the sage | मुनि
    mokṣa-parāyaṇaḥ | with liberation as highest goal | मोक्ष को परम लक्ष्य मानने वाला
    vigata-icchā-bhaya-krodhaḥ | rid of desire, fear and anger | इच्छा, भय और क्रोध से रहित
    yaḥ | who | जो
    sadā | for ever | सदा
    muktaḥ | is free | मुक्त है
    eva | truly | ही
    saḥ | he | वह

- verse: 29
  speaker: Krishna
  lines:
    - भोक्तारं यज्ञतपसां सर्वलोकमहेश्वरम्
    - सुहृदं सर्वभूतानां ज्ञात्वा मां शान्तिमृच्छति
  en: >-
    Whoever knows me as the one who receives sacrifices and austerities, the great lord of all the worlds and the friend of all beings, comes to peace.
  hi: >-
    मुझे यज्ञों और तपों का भोक्ता, सब लोकों का महान ईश्वर और सब प्राणियों का हितैषी मित्र जानकर मनुष्य शांति पाता है।
  words: |
    bhoktāram | as the receiver and enjoyer | भोक्ता
    yajña-tapasām | of sacrifices and austerities | यज्ञों और तपों का
    sarva-loka-mahā-īśvaram | the great lord of all worlds | सब लोकों का महान ईश्वर
    suhṛdam | the friend | हितैषी मित्र
    sarva-bhūtānām | of all beings | सब प्राणियों का
    jñātvā | having known | जानकर
    mām | me | मुझे
    śāntim | to peace | शांति को
    ṛcchati | he comes | पाता है
