- verse: 1
  speaker: Arjuna
  lines:
    - मदनुग्रहाय परमं गुह्यमध्यात्मसंज्ञितम्
    - यत्त्वयोक्तं वचस्तेन मोहोऽयं विगतो मम
  en: >-
    As a kindness to me you have spoken of the highest secret, known as the inner Self. Through those words this delusion of mine has gone.
  hi: >-
    मुझ पर कृपा करने के लिए आपने अध्यात्म नाम का जो परम गोपनीय वचन कहा, उससे मेरा यह मोह दूर हो गया है।
  words: |
    mat-anugrahāya | as a kindness to me | मुझ पर कृपा के लिए
    paramam | highest | परम
    guhyam | secret | गोपनीय
    adhyātma-saṃjñitam | known as the inner Self | अध्यात्म नाम वाला
    yat | which | जो
    tvayā | by you | आपके द्वारा
    uktam | was spoken | कहा गया
    vacaḥ | word | वचन
    tena | by that | उससे
    mohaḥ | delusion | मोह
    ayam | this | यह
    vigataḥ | has gone | दूर हो गया
    mama | of mine | मेरा

- verse: 2
  speaker: Arjuna
  lines:
    - भवाप्ययौ हि भूतानां श्रुतौ विस्तरशो मया
    - त्वत्तः कमलपत्राक्ष माहात्म्यमपि चाव्ययम्
  en: >-
    For I have heard from you in detail, lotus-eyed one, how beings arise and pass away, and also of your imperishable greatness.
  hi: >-
    क्योंकि हे कमलनयन, मैंने आपसे प्राणियों की उत्पत्ति और प्रलय के विषय में विस्तार से सुना है, और आपकी अविनाशी महिमा भी सुनी है।
  words: |
    bhava-apyayau | the arising and passing away | उत्पत्ति और प्रलय
    hi | for | क्योंकि
    bhūtānām | of beings | प्राणियों के
    śrutau | have been heard | सुने गए
    vistaraśaḥ | in detail | विस्तार से
    mayā | by me | मेरे द्वारा
    tvattaḥ | from you | आपसे
    kamala-patra-akṣa | O lotus-petal-eyed one (Krishna) | हे कमलनयन (कृष्ण)
    māhātmyam | greatness | महिमा
    api | also | भी
    ca | and | और
    avyayam | imperishable | अविनाशी

- verse: 3
  speaker: Arjuna
  lines:
    - एवमेतद्यथात्थ त्वमात्मानं परमेश्वर
    - द्रष्टुमिच्छामि ते रूपमैश्वरं पुरुषोत्तम
  en: >-
    It is just as you say of yourself, supreme Lord. I wish to see your sovereign form, Supreme Person.
  hi: >-
    हे परमेश्वर, आप अपने विषय में जैसा कहते हैं, वह वैसा ही है। हे पुरुषोत्तम, मैं आपका ईश्वरीय रूप देखना चाहता हूँ।
  words: |
    evam | so | ऐसा ही है
    etat | this is | यह
    yathā | as | जैसा
    āttha | describe | कहते हैं
    tvam | you | आप
    ātmānam | yourself | अपने को
    parama-īśvara | O supreme Lord | हे परमेश्वर
    draṣṭum | to see | देखना
    icchāmi | I wish | चाहता हूँ
    te | your | आपके
    rūpam | form | रूप को
    aiśvaram | sovereign | ईश्वरीय
    puruṣa-uttama | O Supreme Person (Krishna) | हे पुरुषोत्तम (कृष्ण)

- verse: 4
  speaker: Arjuna
  lines:
    - मन्यसे यदि तच्छक्यं मया द्रष्टुमिति प्रभो
    - योगेश्वर ततो मे त्वं दर्शयात्मानमव्ययम्
  en: >-
    Master, if you think it possible for me to see it, then show me your imperishable Self, Lord of yoga.
  hi: >-
    हे प्रभु, यदि आप मानते हैं कि मैं उसे देख सकता हूँ, तो हे योगेश्वर, मुझे अपने अविनाशी स्वरूप का दर्शन कराइए।
  words: |
    manyase | you think | आप मानते हैं
    yadi | if | यदि
    tat | that | वह
    śakyam | possible | संभव है
    mayā | by me | मेरे द्वारा
    draṣṭum | to be seen | देखा जाना
    iti | thus | ऐसा
    prabho | O master | हे प्रभु
    yoga-īśvara | O Lord of yoga | हे योगेश्वर
    tataḥ | then | तो
    me | to me | मुझे
    tvam | you | आप
    darśaya | show | दिखाइए
    ātmānam | your Self | अपने स्वरूप को
    avyayam | imperishable | अविनाशी

- verse: 5
  speaker: Krishna
  lines:
    - पश्य मे पार्थ रूपाणि शतशोऽथ सहस्रशः
    - नानाविधानि दिव्यानि नानावर्णाकृतीनि च
  en: >-
    See my forms, Partha, in their hundreds and thousands: divine, of many kinds, and of many colours and shapes.
  hi: >-
    हे पार्थ, मेरे सैकड़ों और हज़ारों दिव्य रूपों को देखो, जो अनेक प्रकार के हैं और अनेक रंगों तथा आकृतियों वाले हैं।
  words: |
    paśya | see | देखो
    me | my | मेरे
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    rūpāṇi | forms | रूपों को
    śataśaḥ | in hundreds | सैकड़ों
    atha | and | और
    sahasraśaḥ | in thousands | हज़ारों
    nānā-vidhāni | of many kinds | अनेक प्रकार के
    divyāni | divine | दिव्य
    nānā-varṇa-ākṛtīni | of many colours and shapes | अनेक रंगों और आकृतियों वाले
    ca | and | तथा

- verse: 6
  speaker: Krishna
  lines:
    - पश्यादित्यान्वसून्रुद्रानश्विनौ मरुतस्तथा
    - बहून्यदृष्टपूर्वाणि पश्याश्चर्याणि भारत
  en: >-
    See the Adityas, the Vasus, the Rudras, the two Ashvins and the Maruts too. See many wonders never seen before, Bharata.
  hi: >-
    आदित्यों, वसुओं, रुद्रों, दोनों अश्विनीकुमारों और मरुतों को देखो। हे भारत, ऐसे बहुत-से आश्चर्य देखो जो पहले कभी नहीं देखे गए।
  words: |
    paśya | see | देखो
    ādityān | the Adityas | आदित्यों को
    vasūn | the Vasus | वसुओं को
    rudrān | the Rudras | रुद्रों को
    aśvinau | the two Ashvins | दोनों अश्विनीकुमारों को
    marutaḥ | the Maruts | मरुतों को
    tathā | and also | तथा
    bahūni | many | बहुत-से
    adṛṣṭa-pūrvāṇi | never seen before | पहले न देखे गए
    paśya | see | देखो
    āścaryāṇi | wonders | आश्चर्यों को
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 7
  speaker: Krishna
  lines:
    - इहैकस्थं जगत्कृत्स्नं पश्याद्य सचराचरम्
    - मम देहे गुडाकेश यच्चान्यद्द्रष्टुमिच्छसि
  en: >-
    See now the whole universe, with all that moves and does not move, gathered in one place here in my body, Gudakesha, and whatever else you wish to see.
  hi: >-
    हे गुडाकेश, अब यहाँ मेरे शरीर में एक ही स्थान पर स्थित चर और अचर सहित सारे जगत को देखो, और जो कुछ और देखना चाहते हो, उसे भी देखो।
  words: |
    iha | here | यहाँ
    eka-stham | gathered in one place | एक स्थान पर स्थित
    jagat | the universe | जगत को
    kṛtsnam | whole | सारे
    paśya | see | देखो
    adya | now | अब
    sa-cara-acaram | with the moving and unmoving | चर और अचर सहित
    mama | my | मेरे
    dehe | in the body | शरीर में
    guḍākeśa | O Gudakesha (Arjuna) | हे गुडाकेश (अर्जुन)
    yat | whatever | जो
    ca | and | और
    anyat | else | अन्य कुछ
    draṣṭum | to see | देखना
    icchasi | you wish | चाहते हो

- verse: 8
  speaker: Krishna
  lines:
    - न तु मां शक्यसे द्रष्टुमनेनैव स्वचक्षुषा
    - दिव्यं ददामि ते चक्षुः पश्य मे योगमैश्वरम्
  en: >-
    But you cannot see me with just these eyes of your own. I give you divine sight. See my sovereign yoga.
  hi: >-
    परंतु तुम अपनी इन्हीं आँखों से मुझे नहीं देख सकते। मैं तुम्हें दिव्य दृष्टि देता हूँ; मेरे ईश्वरीय योग को देखो।
  words: |
    na | not | नहीं
    tu | but | परंतु
    mām | me | मुझे
    śakyase | you are able | समर्थ हो
    draṣṭum | to see | देखने में
    anena | with this | इस
    eva | just | ही
    sva-cakṣuṣā | with your own eye | अपनी आँख से
    divyam | divine | दिव्य
    dadāmi | I give | देता हूँ
    te | to you | तुम्हें
    cakṣuḥ | sight | दृष्टि
    paśya | see | देखो
    me | my | मेरे
    yogam | yoga | योग को
    aiśvaram | sovereign | ईश्वरीय

- verse: 9
  speaker: Sanjaya
  lines:
    - एवमुक्त्वा ततो राजन्महायोगेश्वरो हरिः
    - दर्शयामास पार्थाय परमं रूपमैश्वरम्
  en: >-
    Having said this, O king, Hari, the great Lord of yoga, then showed Partha his supreme, sovereign form.
  hi: >-
    हे राजन्, ऐसा कहकर महायोगेश्वर हरि ने तब पार्थ को अपना परम ईश्वरीय रूप दिखाया।
  words: |
    evam | thus | ऐसा
    uktvā | having spoken | कहकर
    tataḥ | then | तब
    rājan | O king (Dhritarashtra) | हे राजन् (धृतराष्ट्र)
    mahā-yoga-īśvaraḥ | the great Lord of yoga | महायोगेश्वर
    hariḥ | Hari (Krishna) | हरि (कृष्ण) ने
    darśayāmāsa | showed | दिखाया
    pārthāya | to Partha (Arjuna) | पार्थ (अर्जुन) को
    paramam | supreme | परम
    rūpam | form | रूप
    aiśvaram | sovereign | ईश्वरीय

- verse: 10
  speaker: Sanjaya
  lines:
    - अनेकवक्त्रनयनमनेकाद्भुतदर्शनम्
    - अनेकदिव्याभरणं दिव्यानेकोद्यतायुधम्
  en: >-
    That form had many mouths and eyes, many wondrous sights, many divine ornaments, and many divine weapons held high.
  hi: >-
    उस रूप के अनेक मुख और नेत्र थे, उसमें अनेक अद्भुत दृश्य थे, अनेक दिव्य आभूषण थे और वह अनेक दिव्य शस्त्र उठाए हुए था।
  words: |
    aneka-vaktra-nayanam | with many mouths and eyes | अनेक मुखों और नेत्रों वाला
    aneka-adbhuta-darśanam | with many wondrous sights | अनेक अद्भुत दृश्यों वाला
    aneka-divya-ābharaṇam | with many divine ornaments | अनेक दिव्य आभूषणों वाला
    divya-aneka-udyata-āyudham | with many divine weapons raised | अनेक दिव्य शस्त्र उठाए हुए

- verse: 11
  speaker: Sanjaya
  lines:
    - दिव्यमाल्याम्बरधरं दिव्यगन्धानुलेपनम्
    - सर्वाश्चर्यमयं देवमनन्तं विश्वतोमुखम्
  en: >-
    He wore divine garlands and robes and was anointed with divine perfumes: God, full of every wonder, endless, with faces on all sides.
  hi: >-
    वे देव दिव्य मालाएँ और वस्त्र धारण किए हुए थे, दिव्य सुगंध का लेप लगाए हुए थे, सब आश्चर्यों से पूर्ण, अनंत और सब ओर मुख वाले थे।
  words: |
    divya-mālya-ambara-dharam | wearing divine garlands and robes | दिव्य मालाएँ और वस्त्र पहने
    divya-gandha-anulepanam | anointed with divine perfumes | दिव्य सुगंध के लेप वाले
    sarva-āścarya-mayam | full of every wonder | सब आश्चर्यों से पूर्ण
    devam | God | देव को
    anantam | endless | अनंत
    viśvataḥ-mukham | with faces on all sides | सब ओर मुख वाले

- verse: 12
  speaker: Sanjaya
  lines:
    - दिवि सूर्यसहस्रस्य भवेद्युगपदुत्थिता
    - यदि भाः सदृशी सा स्याद्भासस्तस्य महात्मनः
  en: >-
    If the light of a thousand suns rose in the sky all at once, it might resemble the light of that great being.
  hi: >-
    यदि आकाश में एक हज़ार सूर्यों का प्रकाश एक साथ उदित हो, तो वह शायद उन महात्मा के प्रकाश के समान हो।
  words: |
    divi | in the sky | आकाश में
    sūrya-sahasrasya | of a thousand suns | हज़ार सूर्यों का
    bhavet | were to be | हो
    yugapat | all at once | एक साथ
    utthitā | risen | उदित
    yadi | if | यदि
    bhāḥ | the light | प्रकाश
    sadṛśī | like | समान
    sā | that | वह
    syāt | might be | शायद हो
    bhāsaḥ | to the light | प्रकाश के
    tasya | of that | उन
    mahā-ātmanaḥ | of the great being | महात्मा के

- verse: 13
  speaker: Sanjaya
  lines:
    - तत्रैकस्थं जगत्कृत्स्नं प्रविभक्तमनेकधा
    - अपश्यद्देवदेवस्य शरीरे पाण्डवस्तदा
  en: >-
    There, in the body of the God of gods, the son of Pandu then saw the whole universe, with its many divisions, gathered in one place.
  hi: >-
    उस समय पांडुपुत्र ने वहाँ देवों के देव के शरीर में अनेक प्रकार से बँटे हुए सारे जगत को एक ही स्थान पर स्थित देखा।
  words: |
    tatra | there | वहाँ
    eka-stham | gathered in one place | एक स्थान पर स्थित
    jagat | the universe | जगत को
    kṛtsnam | whole | सारे
    pravibhaktam | divided | बँटे हुए
    anekadhā | in many ways | अनेक प्रकार से
    apaśyat | saw | देखा
    deva-devasya | of the God of gods | देवों के देव के
    śarīre | in the body | शरीर में
    pāṇḍavaḥ | the son of Pandu (Arjuna) | पांडुपुत्र (अर्जुन) ने
    tadā | then | उस समय

- verse: 14
  speaker: Sanjaya
  lines:
    - ततः स विस्मयाविष्टो हृष्टरोमा धनञ्जयः
    - प्रणम्य शिरसा देवं कृताञ्जलिरभाषत
  en: >-
    Then Dhananjaya, filled with amazement, his hair standing on end, bowed his head to God and spoke with joined palms.
  hi: >-
    तब विस्मय से भरे और रोमांचित धनंजय ने सिर झुकाकर उन देव को प्रणाम किया और हाथ जोड़कर कहा।
  words: |
    tataḥ | then | तब
    saḥ | he | वे
    vismaya-āviṣṭaḥ | filled with amazement | विस्मय से भरे
    hṛṣṭa-romā | his hair standing on end | रोमांचित
    dhanañjayaḥ | Dhananjaya (Arjuna) | धनंजय (अर्जुन)
    praṇamya | having bowed | प्रणाम करके
    śirasā | with his head | सिर से
    devam | to God | देव को
    kṛta-añjaliḥ | with joined palms | हाथ जोड़े हुए
    abhāṣata | spoke | बोले

- verse: 15
  speaker: Arjuna
  lines:
    - पश्यामि देवांस्तव देव देहे सर्वांस्तथा भूतविशेषसङ्घान्
    - ब्रह्माणमीशं कमलासनस्थमृषींश्च सर्वानुरगांश्च दिव्यान्
  en: >-
    In your body, O God, I see all the gods and hosts of beings of different kinds, Lord Brahma on his lotus seat, and all the seers and the divine serpents.
  hi: >-
    हे देव, मैं आपके शरीर में सब देवताओं को, भाँति-भाँति के प्राणियों के समूहों को, कमल के आसन पर बैठे प्रभु ब्रह्मा को, सब ऋषियों को और दिव्य सर्पों को देख रहा हूँ।
  words: |
    paśyāmi | I see | देखता हूँ
    devān | the gods | देवताओं को
    tava | your | आपके
    deva | O God | हे देव
    dehe | in the body | शरीर में
    sarvān | all | सब
    tathā | and also | तथा
    bhūta-viśeṣa-saṅghān | hosts of different beings | विभिन्न प्राणियों के समूहों को
    brahmāṇam | Brahma | ब्रह्मा को
    īśam | the lord | प्रभु
    kamala-āsana-stham | on the lotus seat | कमल के आसन पर बैठे
    ṛṣīn | the seers | ऋषियों को
    ca | and | और
    sarvān | all | सब
    uragān | serpents | सर्पों को
    ca | and | और
    divyān | divine | दिव्य

- verse: 16
  speaker: Arjuna
  lines:
    - अनेकबाहूदरवक्त्रनेत्रं पश्यामि त्वां सर्वतोऽनन्तरूपम्
    - नान्तं न मध्यं न पुनस्तवादिं पश्यामि विश्वेश्वर विश्वरूप
  en: >-
    I see you with many arms, bellies, mouths and eyes, endless in form on every side. I see no end to you, no middle, nor yet a beginning, Lord of the universe, whose form is the universe.
  hi: >-
    मैं आपको अनेक भुजाओं, उदरों, मुखों और नेत्रों वाला तथा सब ओर अनंत रूपों वाला देख रहा हूँ। हे विश्वेश्वर, हे विश्वरूप, मुझे न आपका अंत दिखता है, न मध्य और न ही आदि।
  words: |
    aneka-bāhu-udara-vaktra-netram | with many arms, bellies, mouths and eyes | अनेक भुजाओं, उदरों, मुखों, नेत्रों वाले
    paśyāmi | I see | देखता हूँ
    tvām | you | आपको
    sarvataḥ | on every side | सब ओर
    ananta-rūpam | endless in form | अनंत रूपों वाले
    na | no | न
    antam | end | अंत को
    na | no | न
    madhyam | middle | मध्य को
    na | nor | न
    punaḥ | yet | फिर
    tava | of you | आपके
    ādim | beginning | आदि को
    paśyāmi | I see | देखता हूँ
    viśva-īśvara | O Lord of the universe | हे विश्व के स्वामी
    viśva-rūpa | O you of universal form | हे विश्वरूप

- verse: 17
  speaker: Arjuna
  lines:
    - किरीटिनं गदिनं चक्रिणं च तेजोराशिं सर्वतो दीप्तिमन्तम्
    - पश्यामि त्वां दुर्निरीक्ष्यं समन्ताद्दीप्तानलार्कद्युतिमप्रमेयम्
  en: >-
    I see you with crown, mace and discus, a mass of splendour shining everywhere, hard to look upon, bright on all sides as blazing fire and the sun, beyond measure.
  hi: >-
    मैं आपको मुकुट, गदा और चक्र धारण किए, सब ओर चमकते तेज के पुंज के रूप में देख रहा हूँ। आप चारों ओर से जलती अग्नि और सूर्य जैसी कांति वाले हैं, आप पर दृष्टि टिकाना कठिन है और आपकी कोई थाह नहीं है।
  words: |
    kirīṭinam | wearing a crown | मुकुटधारी
    gadinam | bearing a mace | गदाधारी
    cakriṇam | bearing a discus | चक्रधारी
    ca | and | और
    tejaḥ-rāśim | a mass of splendour | तेज के पुंज
    sarvataḥ | everywhere | सब ओर
    dīptimantam | shining | चमकते हुए
    paśyāmi | I see | देखता हूँ
    tvām | you | आपको
    durnirīkṣyam | hard to look upon | कठिनाई से देखे जाने वाले
    samantāt | on all sides | चारों ओर से
    dīpta-anala-arka-dyutim | bright as blazing fire and sun | जलती अग्नि और सूर्य-सी कांति वाले
    aprameyam | beyond measure | जिनकी थाह नहीं

- verse: 18
  speaker: Arjuna
  lines:
    - त्वमक्षरं परमं वेदितव्यं त्वमस्य विश्वस्य परं निधानम्
    - त्वमव्ययः शाश्वतधर्मगोप्ता सनातनस्त्वं पुरुषो मतो मे
  en: >-
    You are the imperishable, the highest that is to be known. You are the supreme resting place of this universe. You are the changeless guardian of everlasting dharma. You, I believe, are the eternal Person.
  hi: >-
    आप जानने योग्य परम अक्षर हैं। आप इस विश्व के परम आश्रय हैं। आप अविनाशी हैं और शाश्वत धर्म के रक्षक हैं। मेरे मत में आप ही सनातन पुरुष हैं।
  words: |
    tvam | you | आप
    akṣaram | the imperishable | अक्षर
    paramam | highest | परम
    veditavyam | to be known | जानने योग्य
    tvam | you | आप
    asya | of this | इस
    viśvasya | of the universe | विश्व के
    param | supreme | परम
    nidhānam | resting place | आश्रय
    tvam | you | आप
    avyayaḥ | changeless | अविनाशी
    śāśvata-dharma-goptā | guardian of everlasting dharma | शाश्वत धर्म के रक्षक
    sanātanaḥ | eternal | सनातन
    tvam | you | आप
    puruṣaḥ | the Person | पुरुष
    mataḥ | are held to be | माने गए हैं
    me | by me | मेरे द्वारा

- verse: 19
  speaker: Arjuna
  lines:
    - अनादिमध्यान्तमनन्तवीर्यमनन्तबाहुं शशिसूर्यनेत्रम्
    - पश्यामि त्वां दीप्तहुताशवक्त्रं स्वतेजसा विश्वमिदं तपन्तम्
  en: >-
    I see you without beginning, middle or end, of endless power, with countless arms, the moon and sun for your eyes, your mouth a blazing fire, scorching this universe with your own splendour.
  hi: >-
    मैं देख रहा हूँ कि आप आदि, मध्य और अंत से रहित हैं, आपकी शक्ति अनंत है, भुजाएँ अनंत हैं, चंद्रमा और सूर्य आपके नेत्र हैं, जलती अग्नि आपका मुख है और आप अपने तेज से इस विश्व को तपा रहे हैं।
  words: |
    an-ādi-madhya-antam | without beginning, middle or end | आदि, मध्य, अंत से रहित
    ananta-vīryam | of endless power | अनंत शक्ति वाले
    ananta-bāhum | with countless arms | अनंत भुजाओं वाले
    śaśi-sūrya-netram | with moon and sun for eyes | चंद्र और सूर्य रूपी नेत्रों वाले
    paśyāmi | I see | देखता हूँ
    tvām | you | आपको
    dīpta-hutāśa-vaktram | whose mouth is blazing fire | जलती अग्नि रूपी मुख वाले
    sva-tejasā | with your own splendour | अपने तेज से
    viśvam | universe | विश्व को
    idam | this | इस
    tapantam | scorching | तपाते हुए

- verse: 20
  speaker: Arjuna
  lines:
    - द्यावापृथिव्योरिदमन्तरं हि व्याप्तं त्वयैकेन दिशश्च सर्वाः
    - दृष्ट्वाद्भुतं रूपमुग्रं तवेदं लोकत्रयं प्रव्यथितं महात्मन्
  en: >-
    You alone fill this space between heaven and earth, and all the directions. Seeing this wondrous, terrible form of yours, the three worlds tremble, great one.
  hi: >-
    स्वर्ग और पृथ्वी के बीच का यह आकाश और सारी दिशाएँ अकेले आपसे ही व्याप्त हैं। हे महात्मन्, आपका यह अद्भुत और उग्र रूप देखकर तीनों लोक अत्यंत व्याकुल हो उठे हैं।
  words: |
    dyāvā-pṛthivyoḥ | of heaven and earth | स्वर्ग और पृथ्वी के
    idam | this | यह
    antaram | space between | बीच का आकाश
    hi | indeed | ही
    vyāptam | is filled | व्याप्त है
    tvayā | by you | आपसे
    ekena | alone | अकेले
    diśaḥ | the directions | दिशाएँ
    ca | and | और
    sarvāḥ | all | सारी
    dṛṣṭvā | having seen | देखकर
    adbhutam | wondrous | अद्भुत
    rūpam | form | रूप को
    ugram | terrible | उग्र
    tava | of yours | आपके
    idam | this | इस
    loka-trayam | the three worlds | तीनों लोक
    pravyathitam | are shaken | अत्यंत व्याकुल हैं
    mahā-ātman | O great one | हे महात्मन्

- verse: 21
  speaker: Arjuna
  lines:
    - अमी हि त्वां सुरसङ्घा विशन्ति केचिद्भीताः प्राञ्जलयो गृणन्ति
    - स्वस्तीत्युक्त्वा महर्षिसिद्धसङ्घाः स्तुवन्ति त्वां स्तुतिभिः पुष्कलाभिः
  en: >-
    Those hosts of gods are entering you; some, afraid, call on you with joined palms. Hosts of great seers and perfected ones say, “May all be well,” and praise you with abundant hymns.
  hi: >-
    देवताओं के वे समूह आपमें ही प्रवेश कर रहे हैं; कुछ भयभीत होकर हाथ जोड़े आपका गुणगान कर रहे हैं। महर्षियों और सिद्धों के समूह “कल्याण हो” कहकर बहुत-से स्तोत्रों से आपकी स्तुति कर रहे हैं।
  words: |
    amī | those | वे
    hi | indeed | ही
    tvām | you | आपमें
    sura-saṅghāḥ | hosts of gods | देवताओं के समूह
    viśanti | enter | प्रवेश करते हैं
    kecit | some | कुछ
    bhītāḥ | afraid | भयभीत होकर
    prāñjalayaḥ | with joined palms | हाथ जोड़े हुए
    gṛṇanti | call out in praise | गुणगान करते हैं
    svasti | may all be well | कल्याण हो
    iti | thus | ऐसा
    uktvā | having said | कहकर
    mahā-ṛṣi-siddha-saṅghāḥ | hosts of great seers and perfected ones | महर्षियों और सिद्धों के समूह
    stuvanti | praise | स्तुति करते हैं
    tvām | you | आपकी
    stutibhiḥ | with hymns | स्तोत्रों से
    puṣkalābhiḥ | abundant | बहुत-से

- verse: 22
  speaker: Arjuna
  lines:
    - रुद्रादित्या वसवो ये च साध्या विश्वेऽश्विनौ मरुतश्चोष्मपाश्च
    - गन्धर्वयक्षासुरसिद्धसङ्घा वीक्षन्ते त्वां विस्मिताश्चैव सर्वे
  en: >-
    The Rudras and Adityas, the Vasus and the Sadhyas, the Vishvadevas, the two Ashvins, the Maruts and the ancestors, and the hosts of gandharvas, yakshas, demons and perfected ones all gaze at you in amazement.
  hi: >-
    जो रुद्र, आदित्य, वसु, साध्य, विश्वेदेव, दोनों अश्विनीकुमार, मरुत और पितर हैं, तथा गंधर्वों, यक्षों, असुरों और सिद्धों के समूह हैं, वे सभी विस्मित होकर आपको देख रहे हैं।
  words: |
    rudra-ādityāḥ | the Rudras and Adityas | रुद्र और आदित्य
    vasavaḥ | the Vasus | वसु
    ye | those who are | जो
    ca | and | और
    sādhyāḥ | the Sadhyas | साध्य
    viśve | the Vishvadevas | विश्वेदेव
    aśvinau | the two Ashvins | दोनों अश्विनीकुमार
    marutaḥ | the Maruts | मरुत
    ca | and | और
    ūṣma-pāḥ | the steam-drinkers (ancestors) | भाप पीने वाले (पितर)
    ca | and | तथा
    gandharva-yakṣa-asura-siddha-saṅghāḥ | hosts of gandharvas, yakshas, demons, perfected ones | गंधर्वों, यक्षों, असुरों, सिद्धों के समूह
    vīkṣante | gaze at | देखते हैं
    tvām | you | आपको
    vismitāḥ | amazed | विस्मित होकर
    ca | and | और
    eva | indeed | ही
    sarve | all | सब

- verse: 23
  speaker: Arjuna
  lines:
    - रूपं महत्ते बहुवक्त्रनेत्रं महाबाहो बहुबाहूरुपादम्
    - बहूदरं बहुदंष्ट्राकरालं दृष्ट्वा लोकाः प्रव्यथितास्तथाहम्
  en: >-
    Seeing your vast form, mighty-armed one, with its many mouths and eyes, its many arms, thighs and feet, its many bellies, dreadful with its many fangs, the worlds tremble, and so do I.
  hi: >-
    हे महाबाहु, बहुत-से मुखों और नेत्रों वाले, बहुत-सी भुजाओं, जाँघों और पैरों वाले, बहुत-से उदरों वाले और बहुत-सी दाढ़ों से विकराल आपके विशाल रूप को देखकर सब लोक व्याकुल हैं, और मैं भी।
  words: |
    rūpam | form | रूप को
    mahat | vast | विशाल
    te | your | आपके
    bahu-vaktra-netram | with many mouths and eyes | बहुत मुखों और नेत्रों वाले
    mahā-bāho | O mighty-armed one (Krishna) | हे महाबाहु (कृष्ण)
    bahu-bāhu-ūru-pādam | with many arms, thighs and feet | बहुत भुजाओं, जाँघों, पैरों वाले
    bahu-udaram | with many bellies | बहुत उदरों वाले
    bahu-daṃṣṭrā-karālam | dreadful with many fangs | बहुत दाढ़ों से विकराल
    dṛṣṭvā | having seen | देखकर
    lokāḥ | the worlds | लोक
    pravyathitāḥ | are shaken | व्याकुल हैं
    tathā | and so | वैसे ही
    aham | I | मैं

- verse: 24
  speaker: Arjuna
  lines:
    - नभःस्पृशं दीप्तमनेकवर्णं व्यात्ताननं दीप्तविशालनेत्रम्
    - दृष्ट्वा हि त्वां प्रव्यथितान्तरात्मा धृतिं न विन्दामि शमं च विष्णो
  en: >-
    For when I see you touching the sky, blazing and many-coloured, with gaping mouths and huge, fiery eyes, I am shaken to my inmost self and find neither courage nor calm, Vishnu.
  hi: >-
    क्योंकि हे विष्णु, आकाश को छूते, दहकते, अनेक रंगों वाले, मुख फैलाए और जलते हुए विशाल नेत्रों वाले आपको देखकर मेरा अंतर्मन काँप उठा है; मुझे न धैर्य मिल रहा है, न शांति।
  words: |
    nabhaḥ-spṛśam | touching the sky | आकाश को छूते हुए
    dīptam | blazing | दहकते हुए
    aneka-varṇam | of many colours | अनेक रंगों वाले
    vyātta-ānanam | with gaping mouths | मुख फैलाए हुए
    dīpta-viśāla-netram | with huge, fiery eyes | जलते विशाल नेत्रों वाले
    dṛṣṭvā | having seen | देखकर
    hi | for | क्योंकि
    tvām | you | आपको
    pravyathita-antarātmā | shaken in my inmost self | काँपते अंतर्मन वाला
    dhṛtim | courage | धैर्य
    na | not | नहीं
    vindāmi | I find | पाता हूँ
    śamam | calm | शांति
    ca | and | और
    viṣṇo | O Vishnu (Krishna) | हे विष्णु (कृष्ण)

- verse: 25
  speaker: Arjuna
  lines:
    - दंष्ट्राकरालानि च ते मुखानि दृष्ट्वैव कालानलसन्निभानि
    - दिशो न जाने न लभे च शर्म प्रसीद देवेश जगन्निवास
  en: >-
    At the mere sight of your mouths, dreadful with fangs, like the fire at the end of time, I lose all sense of direction and find no comfort. Be gracious, Lord of the gods, home of the universe.
  hi: >-
    दाढ़ों से विकराल और प्रलय की अग्नि जैसे आपके मुखों को देखते ही मुझे न दिशाएँ सूझती हैं, न चैन मिलता है। हे देवेश, हे जगन्निवास, प्रसन्न होइए।
  words: |
    daṃṣṭrā-karālāni | dreadful with fangs | दाढ़ों से विकराल
    ca | and | और
    te | your | आपके
    mukhāni | mouths | मुखों को
    dṛṣṭvā | having seen | देखकर
    eva | merely | ही
    kāla-anala-sannibhāni | like the fire of time’s end | प्रलय की अग्नि जैसे
    diśaḥ | the directions | दिशाओं को
    na | not | नहीं
    jāne | I know | जानता हूँ
    na | not | नहीं
    labhe | I find | पाता हूँ
    ca | and | और
    śarma | comfort | चैन
    prasīda | be gracious | प्रसन्न होइए
    deva-īśa | O Lord of the gods | हे देवताओं के स्वामी
    jagat-nivāsa | O home of the universe | हे जगत के आश्रय

- verse: 26
  speaker: Arjuna
  lines:
    - अमी च त्वां धृतराष्ट्रस्य पुत्राः सर्वे सहैवावनिपालसङ्घैः
    - भीष्मो द्रोणः सूतपुत्रस्तथासौ सहास्मदीयैरपि योधमुख्यैः
  en: >-
    And into you go all those sons of Dhritarashtra, together with the hosts of kings, and Bhishma, Drona and that son of a charioteer, along with our own chief warriors too.
  hi: >-
    धृतराष्ट्र के वे सभी पुत्र राजाओं के समूहों के साथ, तथा भीष्म, द्रोण और वह सूतपुत्र हमारे पक्ष के भी प्रमुख योद्धाओं के साथ आपमें समा रहे हैं।
  words: |
    amī | those | वे
    ca | and | और
    tvām | into you | आपमें
    dhṛtarāṣṭrasya | of Dhritarashtra | धृतराष्ट्र के
    putrāḥ | sons | पुत्र
    sarve | all | सभी
    saha | together | साथ
    eva | indeed | ही
    avani-pāla-saṅghaiḥ | with the hosts of kings | राजाओं के समूहों के
    bhīṣmaḥ | Bhishma | भीष्म
    droṇaḥ | Drona | द्रोण
    sūta-putraḥ | the charioteer’s son (Karna) | सूतपुत्र (कर्ण)
    tathā | and also | तथा
    asau | that | वह
    saha | along | साथ
    asmadīyaiḥ | with our own | हमारे पक्ष के
    api | too | भी
    yodha-mukhyaiḥ | with the chief warriors | प्रमुख योद्धाओं के

- verse: 27
  speaker: Arjuna
  lines:
    - वक्त्राणि ते त्वरमाणा विशन्ति दंष्ट्राकरालानि भयानकानि
    - केचिद्विलग्ना दशनान्तरेषु सन्दृश्यन्ते चूर्णितैरुत्तमाङ्गैः
  en: >-
    They rush into your terrifying mouths, dreadful with fangs. Some can be seen caught between your teeth, their heads crushed.
  hi: >-
    वे दाढ़ों से विकराल आपके भयानक मुखों में तेज़ी से प्रवेश कर रहे हैं। कुछ चूर-चूर हुए सिरों के साथ आपके दाँतों के बीच फँसे दिखाई दे रहे हैं।
  words: |
    vaktrāṇi | into the mouths | मुखों में
    te | your | आपके
    tvaramāṇāḥ | rushing | तेज़ी से दौड़ते हुए
    viśanti | they enter | प्रवेश करते हैं
    daṃṣṭrā-karālāni | dreadful with fangs | दाढ़ों से विकराल
    bhayānakāni | terrifying | भयानक
    kecit | some | कुछ
    vilagnāḥ | caught | फँसे हुए
    daśana-antareṣu | between the teeth | दाँतों के बीच में
    sandṛśyante | are seen | दिखाई देते हैं
    cūrṇitaiḥ | crushed | चूर-चूर हुए
    uttama-aṅgaiḥ | with heads | सिरों के साथ

- verse: 28
  speaker: Arjuna
  lines:
    - यथा नदीनां बहवोऽम्बुवेगाः समुद्रमेवाभिमुखा द्रवन्ति
    - तथा तवामी नरलोकवीरा विशन्ति वक्त्राण्यभिविज्वलन्ति
  en: >-
    As the many torrents of the rivers run straight towards the sea, so those heroes of the human world enter your flaming mouths.
  hi: >-
    जैसे नदियों के बहुत-से जलप्रवाह समुद्र की ओर ही दौड़ते हैं, वैसे ही मनुष्यलोक के वे वीर आपके धधकते मुखों में प्रवेश कर रहे हैं।
  words: |
    yathā | as | जैसे
    nadīnām | of rivers | नदियों के
    bahavaḥ | many | बहुत-से
    ambu-vegāḥ | torrents of water | जलप्रवाह
    samudram | to the sea | समुद्र की ओर
    eva | alone | ही
    abhimukhāḥ | heading | मुख किए हुए
    dravanti | run | दौड़ते हैं
    tathā | so | वैसे ही
    tava | your | आपके
    amī | those | वे
    nara-loka-vīrāḥ | heroes of the human world | मनुष्यलोक के वीर
    viśanti | enter | प्रवेश करते हैं
    vaktrāṇi | the mouths | मुखों में
    abhivijvalanti | flaming | धधकते हुए

- verse: 29
  speaker: Arjuna
  lines:
    - यथा प्रदीप्तं ज्वलनं पतङ्गा विशन्ति नाशाय समृद्धवेगाः
    - तथैव नाशाय विशन्ति लोकास्तवापि वक्त्राणि समृद्धवेगाः
  en: >-
    As moths fly at full speed into a blazing fire to their destruction, just so the worlds too rush at full speed into your mouths to their destruction.
  hi: >-
    जैसे पतंगे नष्ट होने के लिए पूरे वेग से जलती आग में प्रवेश करते हैं, वैसे ही ये लोक भी नष्ट होने के लिए पूरे वेग से आपके मुखों में प्रवेश कर रहे हैं।
  words: |
    yathā | as | जैसे
    pradīptam | blazing | जलती हुई
    jvalanam | into a fire | आग में
    pataṅgāḥ | moths | पतंगे
    viśanti | enter | प्रवेश करते हैं
    nāśāya | to their destruction | नष्ट होने के लिए
    samṛddha-vegāḥ | at full speed | पूरे वेग से
    tathā | so | वैसे
    eva | just | ही
    nāśāya | to their destruction | नष्ट होने के लिए
    viśanti | enter | प्रवेश करते हैं
    lokāḥ | the worlds | लोक
    tava | your | आपके
    api | too | भी
    vaktrāṇi | into the mouths | मुखों में
    samṛddha-vegāḥ | at full speed | पूरे वेग से

- verse: 30
  speaker: Arjuna
  lines:
    - लेलिह्यसे ग्रसमानः समन्ताल्लोकान्समग्रान्वदनैर्ज्वलद्भिः
    - तेजोभिरापूर्य जगत्समग्रं भासस्तवोग्राः प्रतपन्ति विष्णो
  en: >-
    Swallowing all the worlds on every side with your flaming mouths, you lick them up again and again. Your fierce rays fill the whole universe with their splendour and scorch it, Vishnu.
  hi: >-
    आप जलते हुए मुखों से समस्त लोकों को निगलते हुए उन्हें सब ओर से बार-बार चाट रहे हैं। हे विष्णु, आपकी उग्र किरणें सारे जगत को तेज से भरकर तपा रही हैं।
  words: |
    lelihyase | you lick again and again | बार-बार चाट रहे हैं
    grasamānaḥ | swallowing | निगलते हुए
    samantāt | on every side | सब ओर से
    lokān | the worlds | लोकों को
    samagrān | all | समस्त
    vadanaiḥ | with mouths | मुखों से
    jvaladbhiḥ | flaming | जलते हुए
    tejobhiḥ | with splendour | तेज से
    āpūrya | having filled | भरकर
    jagat | the universe | जगत को
    samagram | whole | सारे
    bhāsaḥ | rays | किरणें
    tava | your | आपकी
    ugrāḥ | fierce | उग्र
    pratapanti | scorch | तपा रही हैं
    viṣṇo | O Vishnu (Krishna) | हे विष्णु (कृष्ण)

- verse: 31
  speaker: Arjuna
  lines:
    - आख्याहि मे को भवानुग्ररूपो नमोऽस्तु ते देववर प्रसीद
    - विज्ञातुमिच्छामि भवन्तमाद्यं न हि प्रजानामि तव प्रवृत्तिम्
  en: >-
    Tell me who you are in this terrible form. I bow to you, best of gods; be gracious. I wish to know you, the first of all, for I do not understand what you have set out to do.
  hi: >-
    मुझे बताइए कि उग्र रूप वाले आप कौन हैं। हे देवश्रेष्ठ, आपको नमस्कार है, प्रसन्न होइए। मैं आप आदिपुरुष को जानना चाहता हूँ, क्योंकि मैं नहीं समझ पा रहा कि आप क्या करने में लगे हैं।
  words: |
    ākhyāhi | tell | बताइए
    me | me | मुझे
    kaḥ | who | कौन
    bhavān | you | आप
    ugra-rūpaḥ | of terrible form | उग्र रूप वाले
    namaḥ | homage | नमस्कार
    astu | let there be | हो
    te | to you | आपको
    deva-vara | O best of gods | हे देवश्रेष्ठ
    prasīda | be gracious | प्रसन्न होइए
    vijñātum | to know | जानना
    icchāmi | I wish | चाहता हूँ
    bhavantam | you | आपको
    ādyam | the first of all | आदिपुरुष को
    na | not | नहीं
    hi | for | क्योंकि
    prajānāmi | I understand | समझता हूँ
    tava | your | आपकी
    pravṛttim | undertaking | प्रवृत्ति को

- verse: 32
  speaker: Krishna
  lines:
    - कालोऽस्मि लोकक्षयकृत्प्रवृद्धो लोकान्समाहर्तुमिह प्रवृत्तः
    - ऋतेऽपि त्वां न भविष्यन्ति सर्वे येऽवस्थिताः प्रत्यनीकेषु योधाः
  en: >-
    I am time, grown vast, the destroyer of worlds, and I have set out here to bring the worlds to an end. Even without you, all the warriors who stand in the opposing armies will cease to be.
  hi: >-
    मैं लोकों का नाश करने वाला काल हूँ, जो विशाल हो उठा है, और यहाँ लोकों का संहार करने में लगा हूँ। तुम्हारे बिना भी, विरोधी सेनाओं में खड़े योद्धाओं में से कोई नहीं बचेगा।
  words: |
    kālaḥ | time | काल
    asmi | I am | हूँ
    loka-kṣaya-kṛt | destroyer of worlds | लोकों का नाश करने वाला
    pravṛddhaḥ | grown vast | बढ़ा हुआ
    lokān | the worlds | लोकों का
    samāhartum | to bring to an end | संहार करने के लिए
    iha | here | यहाँ
    pravṛttaḥ | having set out | लगा हुआ
    ṛte | without | बिना
    api | even | भी
    tvām | you | तुम्हारे
    na | not | नहीं
    bhaviṣyanti | will be | रहेंगे
    sarve | all | सब
    ye | who | जो
    avasthitāḥ | are standing | खड़े हैं
    pratyanīkeṣu | in the opposing armies | विरोधी सेनाओं में
    yodhāḥ | warriors | योद्धा

- verse: 33
  speaker: Krishna
  lines:
    - तस्मात्त्वमुत्तिष्ठ यशो लभस्व जित्वा शत्रून्भुङ्क्ष्व राज्यं समृद्धम्
    - मयैवैते निहताः पूर्वमेव निमित्तमात्रं भव सव्यसाचिन्
  en: >-
    Therefore stand up and win glory. Conquer your enemies and enjoy a prosperous kingdom. They have already been slain by me alone. Be only the instrument, Savyasachin.
  hi: >-
    इसलिए तुम उठो, यश प्राप्त करो और शत्रुओं को जीतकर समृद्ध राज्य भोगो। इन्हें तो मैं स्वयं पहले ही मार चुका हूँ। हे सव्यसाची, तुम केवल निमित्त बनो।
  words: |
    tasmāt | therefore | इसलिए
    tvam | you | तुम
    uttiṣṭha | stand up | उठो
    yaśaḥ | glory | यश
    labhasva | win | प्राप्त करो
    jitvā | having conquered | जीतकर
    śatrūn | the enemies | शत्रुओं को
    bhuṅkṣva | enjoy | भोगो
    rājyam | a kingdom | राज्य को
    samṛddham | prosperous | समृद्ध
    mayā | by me | मेरे द्वारा
    eva | alone | ही
    ete | these | ये
    nihatāḥ | have been slain | मारे जा चुके हैं
    pūrvam | beforehand | पहले
    eva | already | ही
    nimitta-mātram | only the instrument | केवल निमित्त
    bhava | be | बनो
    savya-sācin | O Savyasachin (Arjuna, ambidextrous archer) | हे सव्यसाची (अर्जुन)

- verse: 34
  speaker: Krishna
  lines:
    - द्रोणं च भीष्मं च जयद्रथं च कर्णं तथान्यानपि योधवीरान्
    - मया हतांस्त्वं जहि मा व्यथिष्ठा युध्यस्व जेतासि रणे सपत्नान्
  en: >-
    Drona, Bhishma, Jayadratha, Karna and the other brave warriors too have been slain by me: strike them down. Do not be distressed. Fight, and you will conquer your rivals in battle.
  hi: >-
    द्रोण, भीष्म, जयद्रथ, कर्ण तथा दूसरे वीर योद्धा भी मेरे द्वारा मारे जा चुके हैं; तुम उन्हें मारो। व्यथित मत होओ। युद्ध करो, तुम रण में शत्रुओं को जीतोगे।
  words: |
    droṇam | Drona | द्रोण को
    ca | and | और
    bhīṣmam | Bhishma | भीष्म को
    ca | and | और
    jayadratham | Jayadratha | जयद्रथ को
    ca | and | और
    karṇam | Karna | कर्ण को
    tathā | as well as | तथा
    anyān | other | दूसरे
    api | too | भी
    yodha-vīrān | brave warriors | वीर योद्धाओं को
    mayā | by me | मेरे द्वारा
    hatān | slain | मारे हुओं को
    tvam | you | तुम
    jahi | strike down | मारो
    mā | do not | मत
    vyathiṣṭhāḥ | be distressed | व्यथित होओ
    yudhyasva | fight | युद्ध करो
    jetāsi | you will conquer | जीतोगे
    raṇe | in battle | रण में
    sapatnān | the rivals | शत्रुओं को

- verse: 35
  speaker: Sanjaya
  lines:
    - एतच्छ्रुत्वा वचनं केशवस्य कृताञ्जलिर्वेपमानः किरीटी
    - नमस्कृत्वा भूय एवाह कृष्णं सगद्गदं भीतभीतः प्रणम्य
  en: >-
    When he heard these words of Keshava, the crowned Arjuna joined his palms and paid homage, trembling. Bowing low in great fear, he spoke to Krishna again in a faltering voice.
  hi: >-
    केशव का यह वचन सुनकर मुकुटधारी अर्जुन ने काँपते हुए हाथ जोड़कर नमस्कार किया और अत्यंत भयभीत होकर, प्रणाम करके, रुँधे गले से कृष्ण से फिर कहा।
  words: |
    etat | this | यह
    śrutvā | having heard | सुनकर
    vacanam | speech | वचन
    keśavasya | of Keshava (Krishna) | केशव (कृष्ण) का
    kṛta-añjaliḥ | with joined palms | हाथ जोड़े हुए
    vepamānaḥ | trembling | काँपते हुए
    kirīṭī | the crowned one (Arjuna) | मुकुटधारी (अर्जुन) ने
    namaskṛtvā | having paid homage | नमस्कार करके
    bhūyaḥ | again | फिर
    eva | indeed | ही
    āha | spoke | कहा
    kṛṣṇam | to Krishna | कृष्ण से
    sa-gadgadam | in a faltering voice | रुँधे गले से
    bhīta-bhītaḥ | in great fear | अत्यंत भयभीत होकर
    praṇamya | having bowed low | प्रणाम करके

- verse: 36
  speaker: Arjuna
  lines:
    - स्थाने हृषीकेश तव प्रकीर्त्या जगत्प्रहृष्यत्यनुरज्यते च
    - रक्षांसि भीतानि दिशो द्रवन्ति सर्वे नमस्यन्ति च सिद्धसङ्घाः
  en: >-
    It is right, Hrishikesha, that the world rejoices and fills with love when you are praised, that the rakshasas flee in fear in every direction, and that all the hosts of the perfected bow down.
  hi: >-
    हे हृषीकेश, यह उचित ही है कि आपके कीर्तन से जगत हर्षित होता है और प्रेम से भर जाता है, राक्षस डरकर सब दिशाओं में भागते हैं और सिद्धों के सब समूह नमस्कार करते हैं।
  words: |
    sthāne | it is right | उचित ही है
    hṛṣīkeśa | O Hrishikesha (Krishna) | हे हृषीकेश (कृष्ण)
    tava | your | आपके
    prakīrtyā | at the praise | कीर्तन से
    jagat | the world | जगत
    prahṛṣyati | rejoices | हर्षित होता है
    anurajyate | fills with love | प्रेम से भरता है
    ca | and | और
    rakṣāṃsi | the rakshasas | राक्षस
    bhītāni | afraid | डरे हुए
    diśaḥ | in every direction | दिशाओं में
    dravanti | flee | भागते हैं
    sarve | all | सब
    namasyanti | bow down | नमस्कार करते हैं
    ca | and | और
    siddha-saṅghāḥ | the hosts of the perfected | सिद्धों के समूह

- verse: 37
  speaker: Arjuna
  lines:
    - कस्माच्च ते न नमेरन्महात्मन् गरीयसे ब्रह्मणोऽप्यादिकर्त्रे
    - अनन्त देवेश जगन्निवास त्वमक्षरं सदसत्तत्परं यत्
  en: >-
    And why should they not bow to you, great one, the first creator, greater even than Brahma? Endless one, Lord of the gods, home of the universe, you are the imperishable, being and non-being, and what lies beyond them.
  hi: >-
    हे महात्मन्, आप ब्रह्मा से भी बड़े और आदिकर्ता हैं; वे आपको नमस्कार क्यों न करें? हे अनंत, हे देवेश, हे जगन्निवास, आप अक्षर हैं, सत् और असत् हैं, और जो उनसे परे है वह भी आप हैं।
  words: |
    kasmāt | why | क्यों
    ca | and | और
    te | to you | आपको
    na | not | न
    nameran | should they bow | नमस्कार करें
    mahā-ātman | O great one | हे महात्मन्
    garīyase | to the one greater | अधिक बड़े को
    brahmaṇaḥ | than Brahma | ब्रह्मा से
    api | even | भी
    ādi-kartre | to the first creator | आदिकर्ता को
    ananta | O endless one | हे अनंत
    deva-īśa | O Lord of the gods | हे देवताओं के स्वामी
    jagat-nivāsa | O home of the universe | हे जगत के आश्रय
    tvam | you | आप
    akṣaram | the imperishable | अक्षर
    sat | being | सत्
    asat | non-being | असत्
    tat-param | beyond them | उनसे परे
    yat | that which is | जो है

- verse: 38
  speaker: Arjuna
  lines:
    - त्वमादिदेवः पुरुषः पुराणस्त्वमस्य विश्वस्य परं निधानम्
    - वेत्तासि वेद्यं च परं च धाम त्वया ततं विश्वमनन्तरूप
  en: >-
    You are the first God, the ancient Person. You are the supreme resting place of this universe. You are the knower, what is to be known, and the supreme abode. O you of endless forms, the universe is pervaded by you.
  hi: >-
    आप आदिदेव और पुरातन पुरुष हैं। आप इस विश्व के परम आश्रय हैं। आप जानने वाले हैं, जानने योग्य हैं और परम धाम हैं। हे अनंतरूप, यह विश्व आपसे व्याप्त है।
  words: |
    tvam | you | आप
    ādi-devaḥ | the first God | आदिदेव
    puruṣaḥ | the Person | पुरुष
    purāṇaḥ | ancient | पुरातन
    tvam | you | आप
    asya | of this | इस
    viśvasya | of the universe | विश्व के
    param | supreme | परम
    nidhānam | resting place | आश्रय
    vettā | the knower | जानने वाले
    asi | you are | हैं
    vedyam | what is to be known | जानने योग्य
    ca | and | और
    param | supreme | परम
    ca | and | और
    dhāma | abode | धाम
    tvayā | by you | आपसे
    tatam | is pervaded | व्याप्त है
    viśvam | the universe | विश्व
    ananta-rūpa | O you of endless forms | हे अनंत रूपों वाले

- verse: 39
  speaker: Arjuna
  lines:
    - वायुर्यमोऽग्निर्वरुणः शशाङ्कः प्रजापतिस्त्वं प्रपितामहश्च
    - नमो नमस्तेऽस्तु सहस्रकृत्वः पुनश्च भूयोऽपि नमो नमस्ते
  en: >-
    You are Vayu, Yama, Agni, Varuna and the moon; you are Prajapati and the great-grandfather of all. Homage, homage to you a thousand times! And again, yet again, homage, homage to you!
  hi: >-
    आप वायु, यम, अग्नि, वरुण, चंद्रमा, प्रजापति और प्रपितामह हैं। आपको हज़ार बार नमस्कार हो, नमस्कार हो! और फिर से, बार-बार आपको नमस्कार, नमस्कार!
  words: |
    vāyuḥ | Vayu (the wind god) | वायु
    yamaḥ | Yama (the god of death) | यम
    agniḥ | Agni (the fire god) | अग्नि
    varuṇaḥ | Varuna (the god of waters) | वरुण
    śaśāṅkaḥ | the moon | चंद्रमा
    prajāpatiḥ | Prajapati (the lord of creatures) | प्रजापति
    tvam | you | आप
    prapitāmahaḥ | the great-grandfather | प्रपितामह
    ca | and | और
    namaḥ | homage | नमस्कार
    namaḥ | homage | नमस्कार
    te | to you | आपको
    astu | let there be | हो
    sahasra-kṛtvaḥ | a thousand times | हज़ार बार
    punaḥ | again | फिर
    ca | and | और
    bhūyaḥ | once more | एक बार और
    api | yet | भी
    namaḥ | homage | नमस्कार
    namaḥ | homage | नमस्कार
    te | to you | आपको

- verse: 40
  speaker: Arjuna
  lines:
    - नमः पुरस्तादथ पृष्ठतस्ते नमोऽस्तु ते सर्वत एव सर्व
    - अनन्तवीर्यामितविक्रमस्त्वं सर्वं समाप्नोषि ततोऽसि सर्वः
  en: >-
    Homage to you from the front and from behind; homage to you from every side, you who are all. Endless in power and measureless in valour, you pervade all, and so you are all.
  hi: >-
    आपको आगे से और पीछे से नमस्कार! हे सर्वरूप, आपको सभी ओर से नमस्कार हो! आपकी शक्ति अनंत और पराक्रम असीम है। आप सबको व्याप्त किए हुए हैं, इसलिए आप ही सब कुछ हैं।
  words: |
    namaḥ | homage | नमस्कार
    purastāt | from the front | आगे से
    atha | and | और
    pṛṣṭhataḥ | from behind | पीछे से
    te | to you | आपको
    namaḥ | homage | नमस्कार
    astu | let there be | हो
    te | to you | आपको
    sarvataḥ | from every side | सब ओर से
    eva | indeed | ही
    sarva | O you who are all | हे सर्वरूप
    ananta-vīrya-amita-vikramaḥ | of endless power and measureless valour | अनंत शक्ति और असीम पराक्रम वाले
    tvam | you | आप
    sarvam | all | सबको
    samāpnoṣi | pervade | व्याप्त करते हैं
    tataḥ | therefore | इसलिए
    asi | you are | हैं
    sarvaḥ | all | सब कुछ

- verse: 41
  speaker: Arjuna
  lines:
    - सखेति मत्वा प्रसभं यदुक्तं हे कृष्ण हे यादव हे सखेति
    - अजानता महिमानं तवेदं मया प्रमादात्प्रणयेन वापि
  en: >-
    Thinking of you as a friend, and not knowing this greatness of yours, I have rashly said such things as “Hey, Krishna! Hey, Yadava! Hey, friend!” out of carelessness or even affection.
  hi: >-
    आपकी इस महिमा को न जानते हुए, आपको मित्र मानकर मैंने ढिठाई से “हे कृष्ण, हे यादव, हे सखा” जैसी बातें कही हैं, चाहे असावधानी से कही हों या प्रेम से।
  words: |
    sakhā | a friend | मित्र
    iti | as | ऐसा
    matvā | thinking | मानकर
    prasabham | rashly | ढिठाई से
    yat | whatever | जो
    uktam | was said | कहा गया
    he | hey | हे
    kṛṣṇa | Krishna | कृष्ण
    he | hey | हे
    yādava | Yadava (Krishna, descendant of Yadu) | यादव (यदुवंशी कृष्ण)
    he | hey | हे
    sakhe | friend | सखा
    iti | thus | इस प्रकार
    ajānatā | not knowing | न जानते हुए
    mahimānam | greatness | महिमा को
    tava | of yours | आपकी
    idam | this | इस
    mayā | by me | मेरे द्वारा
    pramādāt | out of carelessness | असावधानी से
    praṇayena | with affection | प्रेम से
    vā | or | या
    api | even | भी

- verse: 42
  speaker: Arjuna
  lines:
    - यच्चावहासार्थमसत्कृतोऽसि विहारशय्यासनभोजनेषु
    - एकोऽथवाप्यच्युत तत्समक्षं तत्क्षामये त्वामहमप्रमेयम्
  en: >-
    And whenever I slighted you in jest, while playing, resting, sitting or eating, alone or in front of others, Achyuta, for that I ask forgiveness of you, who are beyond measure.
  hi: >-
    और हे अच्युत, घूमते-फिरते, लेटते, बैठते या भोजन करते समय, अकेले में या दूसरों के सामने, हँसी में मुझसे आपका जो अनादर हुआ, उसके लिए मैं आपसे, जिनकी कोई थाह नहीं, क्षमा माँगता हूँ।
  words: |
    yat | in whatever way | जो
    ca | and | और
    avahāsa-artham | in jest | हँसी के लिए
    asatkṛtaḥ | slighted | अपमानित किए गए
    asi | you have been | हैं
    vihāra-śayyā-āsana-bhojaneṣu | while playing, resting, sitting or eating | घूमने, लेटने, बैठने और भोजन में
    ekaḥ | alone | अकेले
    athavā | or | अथवा
    api | even | भी
    acyuta | O Achyuta (Krishna) | हे अच्युत (कृष्ण)
    tat-samakṣam | in front of others | उन लोगों के सामने
    tat | for that | उसके लिए
    kṣāmaye | ask forgiveness | क्षमा माँगता हूँ
    tvām | of you | आपसे
    aham | I | मैं
    aprameyam | who are beyond measure | जिनकी थाह नहीं

- verse: 43
  speaker: Arjuna
  lines:
    - पितासि लोकस्य चराचरस्य त्वमस्य पूज्यश्च गुरुर्गरीयान्
    - न त्वत्समोऽस्त्यभ्यधिकः कुतोऽन्यो लोकत्रयेऽप्यप्रतिमप्रभाव
  en: >-
    You are the father of the world, of all that moves and does not move. You are worthy of its worship, and its greatest teacher. O you of matchless power, no one even in the three worlds is your equal; how could another be greater?
  hi: >-
    आप इस चराचर जगत के पिता हैं, इसके पूज्य और सबसे बड़े गुरु हैं। हे अनुपम प्रभाव वाले, तीनों लोकों में भी आपके समान कोई नहीं है, फिर दूसरा कोई आपसे बढ़कर कैसे होगा?
  words: |
    pitā | the father | पिता
    asi | you are | हैं
    lokasya | of the world | जगत के
    cara-acarasya | of the moving and unmoving | चर और अचर
    tvam | you | आप
    asya | of it | इसके
    pūjyaḥ | worthy of worship | पूज्य
    ca | and | और
    guruḥ | teacher | गुरु
    garīyān | greatest | सबसे बड़े
    na | not | नहीं
    tvat-samaḥ | one equal to you | आपके समान
    asti | there is | है
    abhyadhikaḥ | greater | बढ़कर
    kutaḥ | how | कैसे
    anyaḥ | another | दूसरा
    loka-traye | in the three worlds | तीनों लोकों में
    api | even | भी
    apratima-prabhāva | O you of matchless power | हे अनुपम प्रभाव वाले

- verse: 44
  speaker: Arjuna
  lines:
    - तस्मात्प्रणम्य प्रणिधाय कायं प्रसादये त्वामहमीशमीड्यम्
    - पितेव पुत्रस्य सखेव सख्युः प्रियः प्रियायार्हसि देव सोढुम्
  en: >-
    Therefore I bow, prostrate myself and ask your grace, Lord worthy of praise. Please bear with me, O God, as a father with his son, as a friend with his friend, as a lover with his beloved.
  hi: >-
    इसलिए मैं दंडवत होकर प्रणाम करता हूँ और स्तुति के योग्य आप ईश्वर से कृपा माँगता हूँ। हे देव, जैसे पिता पुत्र की, मित्र मित्र की और प्रेमी प्रिया की भूल सह लेता है, वैसे ही आप मेरी भूल सह लीजिए।
  words: |
    tasmāt | therefore | इसलिए
    praṇamya | having bowed | प्रणाम करके
    praṇidhāya | having prostrated | भूमि पर झुकाकर
    kāyam | the body | शरीर को
    prasādaye | ask grace of | प्रसन्न करना चाहता हूँ
    tvām | you | आपको
    aham | I | मैं
    īśam | the Lord | ईश्वर को
    īḍyam | worthy of praise | स्तुति के योग्य
    pitā | a father | पिता
    iva | as | जैसे
    putrasya | with a son | पुत्र की
    sakhā | a friend | मित्र
    iva | as | जैसे
    sakhyuḥ | with a friend | मित्र की
    priyaḥ | a lover | प्रेमी
    priyāyāḥ | with his beloved | प्रिया की
    arhasi | may it please you | कृपा कीजिए
    deva | O God | हे देव
    soḍhum | to bear with me | भूल सहने की

- verse: 45
  speaker: Arjuna
  lines:
    - अदृष्टपूर्वं हृषितोऽस्मि दृष्ट्वा भयेन च प्रव्यथितं मनो मे
    - तदेव मे दर्शय देव रूपं प्रसीद देवेश जगन्निवास
  en: >-
    I am thrilled to have seen what was never seen before, yet my mind is shaken with fear. Show me that same form as before, O God. Be gracious, Lord of the gods, home of the universe.
  hi: >-
    जो पहले कभी नहीं देखा गया, उसे देखकर मैं हर्षित हूँ, पर मेरा मन भय से व्याकुल भी है। हे देव, मुझे अपना वही रूप दिखाइए। हे देवेश, हे जगन्निवास, प्रसन्न होइए।
  words: |
    adṛṣṭa-pūrvam | what was never seen before | पहले न देखे गए को
    hṛṣitaḥ | thrilled | हर्षित
    asmi | I am | हूँ
    dṛṣṭvā | having seen | देखकर
    bhayena | with fear | भय से
    ca | and yet | और
    pravyathitam | is shaken | व्याकुल है
    manaḥ | mind | मन
    me | my | मेरा
    tat | that | वह
    eva | same | ही
    me | to me | मुझे
    darśaya | show | दिखाइए
    deva | O God | हे देव
    rūpam | form | रूप
    prasīda | be gracious | प्रसन्न होइए
    deva-īśa | O Lord of the gods | हे देवताओं के स्वामी
    jagat-nivāsa | O home of the universe | हे जगत के आश्रय

- verse: 46
  speaker: Arjuna
  lines:
    - किरीटिनं गदिनं चक्रहस्तमिच्छामि त्वां द्रष्टुमहं तथैव
    - तेनैव रूपेण चतुर्भुजेन सहस्रबाहो भव विश्वमूर्ते
  en: >-
    I wish to see you just as before, with your crown and mace, discus in hand. Take that same four-armed form, thousand-armed one, whose body is the universe.
  hi: >-
    मैं आपको वैसे ही मुकुट पहने, गदा धारण किए और हाथ में चक्र लिए देखना चाहता हूँ। हे सहस्रबाहु, हे विश्वमूर्ति, उसी चतुर्भुज रूप में आ जाइए।
  words: |
    kirīṭinam | wearing a crown | मुकुटधारी
    gadinam | bearing a mace | गदाधारी
    cakra-hastam | with discus in hand | हाथ में चक्र लिए
    icchāmi | wish | चाहता हूँ
    tvām | you | आपको
    draṣṭum | to see | देखना
    aham | I | मैं
    tathā | as before | वैसे
    eva | just | ही
    tena | with that | उस
    eva | same | ही
    rūpeṇa | with the form | रूप से
    catur-bhujena | four-armed | चार भुजाओं वाले
    sahasra-bāho | O thousand-armed one | हे हज़ार भुजाओं वाले
    bhava | appear | प्रकट होइए
    viśva-mūrte | O embodiment of the universe | हे विश्वमूर्ति

- verse: 47
  speaker: Krishna
  lines:
    - मया प्रसन्नेन तवार्जुनेदं रूपं परं दर्शितमात्मयोगात्
    - तेजोमयं विश्वमनन्तमाद्यं यन्मे त्वदन्येन न दृष्टपूर्वम्
  en: >-
    Being pleased with you, Arjuna, I have shown you through my own yoga this supreme form of mine, made of splendour, universal, endless and primal, which no one but you has seen before.
  hi: >-
    हे अर्जुन, मैंने प्रसन्न होकर अपने योग से तुम्हें अपना यह परम, तेजोमय, विश्वव्यापी, अनंत और आदि रूप दिखाया है, जिसे तुम्हारे सिवा किसी ने पहले नहीं देखा।
  words: |
    mayā | by me | मेरे द्वारा
    prasannena | being pleased | प्रसन्न हुए
    tava | to you | तुम्हें
    arjuna | O Arjuna | हे अर्जुन
    idam | this | यह
    rūpam | form | रूप
    param | supreme | परम
    darśitam | has been shown | दिखाया गया
    ātma-yogāt | through my own yoga | अपने योग से
    tejaḥ-mayam | made of splendour | तेजोमय
    viśvam | universal | विश्वव्यापी
    anantam | endless | अनंत
    ādyam | primal | आदि
    yat | which | जो
    me | of mine | मेरा
    tvat-anyena | by anyone but you | तुम्हारे सिवा किसी के द्वारा
    na | not | नहीं
    dṛṣṭa-pūrvam | seen before | पहले देखा गया

- verse: 48
  speaker: Krishna
  lines:
    - न वेदयज्ञाध्ययनैर्न दानैर्न च क्रियाभिर्न तपोभिरुग्रैः
    - एवंरूपः शक्य अहं नृलोके द्रष्टुं त्वदन्येन कुरुप्रवीर
  en: >-
    Not through the Vedas, sacrifices or study, not through giving, not through rites, nor through fierce austerities can I be seen in this form in the human world by anyone but you, great hero of the Kurus.
  hi: >-
    हे कुरुओं के श्रेष्ठ वीर, मनुष्यलोक में तुम्हारे सिवा कोई मुझे इस रूप में न वेदों, यज्ञों और अध्ययन से देख सकता है, न दान से, न कर्मकांड से और न उग्र तपों से।
  words: |
    na | not | न
    veda-yajña-adhyayanaiḥ | through Vedas, sacrifices and study | वेदों, यज्ञों और अध्ययन से
    na | not | न
    dānaiḥ | through acts of giving | दानों से
    na | not | न
    ca | and | और
    kriyābhiḥ | through rites | कर्मकांड से
    na | nor | न
    tapobhiḥ | through austerities | तपों से
    ugraiḥ | fierce | उग्र
    evam-rūpaḥ | in such a form | ऐसे रूप वाला
    śakyaḥ | able | संभव
    aham | I am | मैं
    nṛ-loke | in the human world | मनुष्यलोक में
    draṣṭum | to be seen | देखा जाना
    tvat-anyena | by anyone but you | तुम्हारे सिवा किसी के द्वारा
    kuru-pravīra | O great Kuru hero (Arjuna) | हे कुरुश्रेष्ठ वीर (अर्जुन)

- verse: 49
  speaker: Krishna
  lines:
    - मा ते व्यथा मा च विमूढभावो दृष्ट्वा रूपं घोरमीदृङ्ममेदम्
    - व्यपेतभीः प्रीतमनाः पुनस्त्वं तदेव मे रूपमिदं प्रपश्य
  en: >-
    Do not be distressed or bewildered at seeing this terrible form of mine. Free of fear and glad at heart, look once more: here is that same form I had before.
  hi: >-
    मेरा ऐसा भयंकर रूप देखकर तुम्हें न व्यथा हो, न घबराहट। भय छोड़कर प्रसन्न मन से फिर देखो, यह मेरा वही पहले वाला रूप है।
  words: |
    mā | let there be no | न हो
    te | for you | तुम्हें
    vyathā | distress | व्यथा
    mā | let there be no | न हो
    ca | and | और
    vimūḍha-bhāvaḥ | bewilderment | घबराहट
    dṛṣṭvā | having seen | देखकर
    rūpam | form | रूप को
    ghoram | terrible | भयंकर
    īdṛk | so | ऐसे
    mama | of mine | मेरे
    idam | this | इस
    vyapeta-bhīḥ | free of fear | भयरहित होकर
    prīta-manāḥ | glad at heart | प्रसन्न मन वाले
    punaḥ | again | फिर
    tvam | you | तुम
    tat | that | उस
    eva | same | ही
    me | my | मेरे
    rūpam | form | रूप को
    idam | this | इस
    prapaśya | look on | देखो

- verse: 50
  speaker: Sanjaya
  lines:
    - इत्यर्जुनं वासुदेवस्तथोक्त्वा स्वकं रूपं दर्शयामास भूयः
    - आश्वासयामास च भीतमेनं भूत्वा पुनः सौम्यवपुर्महात्मा
  en: >-
    Having spoken to Arjuna in this way, Vasudeva showed his own form once more. Taking on his gentle appearance again, the great one comforted him in his fear.
  hi: >-
    अर्जुन से इस प्रकार कहकर वासुदेव ने फिर अपना रूप दिखाया, और उन महात्मा ने पुनः सौम्य शरीर धारण करके भयभीत अर्जुन को धीरज बँधाया।
  words: |
    iti | thus | इस प्रकार
    arjunam | to Arjuna | अर्जुन से
    vāsudevaḥ | Vasudeva (Krishna) | वासुदेव (कृष्ण) ने
    tathā | in that way | वैसा
    uktvā | having spoken | कहकर
    svakam | his own | अपना
    rūpam | form | रूप
    darśayāmāsa | showed | दिखाया
    bhūyaḥ | once more | फिर
    āśvāsayāmāsa | comforted | धीरज बँधाया
    ca | and | और
    bhītam | frightened | भयभीत
    enam | him | इनको
    bhūtvā | having become | होकर
    punaḥ | again | पुनः
    saumya-vapuḥ | gentle in appearance | सौम्य शरीर वाले
    mahā-ātmā | the great one | महात्मा ने

- verse: 51
  speaker: Arjuna
  lines:
    - दृष्ट्वेदं मानुषं रूपं तव सौम्यं जनार्दन
    - इदानीमस्मि संवृत्तः सचेताः प्रकृतिं गतः
  en: >-
    Seeing this gentle human form of yours, Janardana, I have now become calm in mind and returned to my own nature.
  hi: >-
    हे जनार्दन, आपका यह सौम्य मनुष्य रूप देखकर अब मेरा चित्त स्थिर हो गया है और मैं अपनी स्वाभाविक अवस्था में आ गया हूँ।
  words: |
    dṛṣṭvā | having seen | देखकर
    idam | this | इस
    mānuṣam | human | मनुष्य
    rūpam | form | रूप को
    tava | of yours | आपके
    saumyam | gentle | सौम्य
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)
    idānīm | now | अब
    asmi | I have | हूँ
    saṃvṛttaḥ | become | हो गया
    sa-cetāḥ | calm in mind | स्थिर चित्त वाला
    prakṛtim | to my own nature | स्वाभाविक अवस्था को
    gataḥ | returned | प्राप्त

- verse: 52
  speaker: Krishna
  lines:
    - सुदुर्दर्शमिदं रूपं दृष्टवानसि यन्मम
    - देवा अप्यस्य रूपस्य नित्यं दर्शनकाङ्क्षिणः
  en: >-
    This form of mine that you have seen is very hard to see. Even the gods always long for a sight of this form.
  hi: >-
    मेरा जो यह रूप तुमने देखा है, इसका दर्शन अत्यंत कठिन है। देवता भी सदा इस रूप के दर्शन की इच्छा रखते हैं।
  words: |
    su-durdarśam | very hard to see | जिसका दर्शन अत्यंत कठिन है
    idam | this | यह
    rūpam | form | रूप
    dṛṣṭavān | seen | देख चुके
    asi | you have | हो
    yat | which | जिसे
    mama | of mine | मेरा
    devāḥ | the gods | देवता
    api | even | भी
    asya | of this | इस
    rūpasya | of the form | रूप के
    nityam | always | सदा
    darśana-kāṅkṣiṇaḥ | long for a sight | दर्शन के इच्छुक हैं

- verse: 53
  speaker: Krishna
  lines:
    - नाहं वेदैर्न तपसा न दानेन न चेज्यया
    - शक्य एवंविधो द्रष्टुं दृष्टवानसि मां यथा
  en: >-
    Not through the Vedas, not through austerity, not through giving, nor through sacrifice can I be seen in the way that you have seen me.
  hi: >-
    जैसा तुमने मुझे देखा है, वैसा मैं न वेदों से देखा जा सकता हूँ, न तप से, न दान से और न यज्ञ से।
  words: |
    na | not | न
    aham | I | मैं
    vedaiḥ | through the Vedas | वेदों से
    na | not | न
    tapasā | through austerity | तप से
    na | not | न
    dānena | through giving | दान से
    na | nor | न
    ca | and | और
    ijyayā | through sacrifice | यज्ञ से
    śakyaḥ | am able | संभव
    evam-vidhaḥ | in this way | इस प्रकार का
    draṣṭum | to be seen | देखा जाना
    dṛṣṭavān | seen | देख चुके
    asi | you have | हो
    mām | me | मुझे
    yathā | as | जैसा

- verse: 54
  speaker: Krishna
  lines:
    - भक्त्या त्वनन्यया शक्य अहमेवंविधोऽर्जुन
    - ज्ञातुं द्रष्टुं च तत्त्वेन प्रवेष्टुं च परन्तप
  en: >-
    But through undivided devotion, Arjuna, I can be truly known and seen in this form, and entered into, scorcher of foes.
  hi: >-
    परंतु हे अर्जुन, हे परंतप, अनन्य भक्ति से मुझे इस रूप में तत्त्व से जाना और देखा जा सकता है, और मुझमें प्रवेश भी किया जा सकता है।
  words: |
    bhaktyā | through devotion | भक्ति से
    tu | but | परंतु
    ananyayā | undivided | अनन्य
    śakyaḥ | am able | संभव
    aham | I | मैं
    evam-vidhaḥ | in this way | इस प्रकार का
    arjuna | O Arjuna | हे अर्जुन
    jñātum | to be known | जाना जाना
    draṣṭum | to be seen | देखा जाना
    ca | and | और
    tattvena | in truth | तत्त्व से
    praveṣṭum | to be entered | प्रवेश किया जाना
    ca | and | और
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)

- verse: 55
  speaker: Krishna
  lines:
    - मत्कर्मकृन्मत्परमो मद्भक्तः सङ्गवर्जितः
    - निर्वैरः सर्वभूतेषु यः स मामेति पाण्डव
  en: >-
    Whoever acts for my sake, holds me as the highest, is devoted to me, is free of attachment and bears no enmity towards any being comes to me, son of Pandu.
  hi: >-
    हे पांडुपुत्र, जो मेरे लिए कर्म करता है, मुझे ही परम मानता है, मेरा भक्त है, आसक्ति से रहित है और किसी भी प्राणी से वैर नहीं रखता, वह मुझे प्राप्त होता है।
  words: |
    mat-karma-kṛt | acting for my sake | मेरे लिए कर्म करने वाला
    mat-paramaḥ | holding me as the highest | मुझे परम मानने वाला
    mat-bhaktaḥ | devoted to me | मेरा भक्त
    saṅga-varjitaḥ | free of attachment | आसक्ति से रहित
    nirvairaḥ | without enmity | वैररहित
    sarva-bhūteṣu | towards all beings | सब प्राणियों के प्रति
    yaḥ | whoever | जो
    saḥ | that one | वह
    mām | to me | मुझे
    eti | comes | प्राप्त होता है
    pāṇḍava | O son of Pandu (Arjuna) | हे पांडुपुत्र (अर्जुन)
