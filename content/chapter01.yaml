- verse: 1
  speaker: Dhritarashtra
  lines:
    - धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः
    - मामकाः पाण्डवाश्चैव किमकुर्वत सञ्जय
  en: >-
    On the field of dharma, at Kurukshetra, my sons and the sons of Pandu gathered, eager to fight. What did they do, Sanjaya?
  hi: >-
    हे संजय, धर्म के क्षेत्र कुरुक्षेत्र में युद्ध की इच्छा से इकट्ठे हुए मेरे पुत्रों और पांडवों ने क्या किया?
  words: |
    dharma-kṣetre | on the field of dharma | धर्म के क्षेत्र में
    kuru-kṣetre | at Kurukshetra | कुरुक्षेत्र में
    samavetāḥ | gathered | इकट्ठे हुए
    yuyutsavaḥ | eager to fight | युद्ध के इच्छुक
    māmakāḥ | my sons | मेरे पुत्रों ने
    pāṇḍavāḥ | the sons of Pandu | पांडवों ने
    ca | and | और
    eva | also | भी
    kim | what | क्या
    akurvata | did they do | किया
    sañjaya | O Sanjaya | हे संजय

- verse: 2
  speaker: Sanjaya
  lines:
    - दृष्ट्वा तु पाण्डवानीकं व्यूढं दुर्योधनस्तदा
    - आचार्यमुपसङ्गम्य राजा वचनमब्रवीत्
  en: >-
    Then, seeing the Pandava army drawn up for battle, King Duryodhana went to his teacher and spoke these words.
  hi: >-
    तब पांडवों की सेना को व्यूह में खड़ी देखकर राजा दुर्योधन ने आचार्य के पास जाकर यह बात कही।
  words: |
    dṛṣṭvā | having seen | देखकर
    tu | now | तो
    pāṇḍava-anīkam | the Pandava army | पांडवों की सेना को
    vyūḍham | drawn up for battle | व्यूह में खड़ी
    duryodhanaḥ | Duryodhana | दुर्योधन ने
    tadā | then | तब
    ācāryam | the teacher (Drona) | आचार्य (द्रोण) के
    upasaṅgamya | having approached | पास जाकर
    rājā | the king | राजा
    vacanam | these words | वचन
    abravīt | spoke | कहा

- verse: 3
  speaker: Sanjaya
  lines:
    - पश्यैतां पाण्डुपुत्राणामाचार्य महतीं चमूम्
    - व्यूढां द्रुपदपुत्रेण तव शिष्येण धीमता
  en: >-
    Teacher, look at this great army of the sons of Pandu, drawn up by the son of Drupada, your own gifted pupil.
  hi: >-
    हे आचार्य, पांडु के पुत्रों की इस विशाल सेना को देखिए, जिसकी व्यूहरचना आपके बुद्धिमान शिष्य द्रुपदपुत्र ने की है।
  words: |
    paśya | look at | देखिए
    etām | this | इस
    pāṇḍu-putrāṇām | of the sons of Pandu | पांडु के पुत्रों की
    ācārya | O teacher | हे आचार्य
    mahatīm | great | विशाल
    camūm | army | सेना को
    vyūḍhām | drawn up | व्यूह में खड़ी की गई
    drupada-putreṇa | by Drupada’s son (Dhrishtadyumna) | द्रुपदपुत्र (धृष्टद्युम्न) द्वारा
    tava | your | आपके
    śiṣyeṇa | by the pupil | शिष्य द्वारा
    dhīmatā | gifted | बुद्धिमान

- verse: 4
  speaker: Sanjaya
  lines:
    - अत्र शूरा महेष्वासा भीमार्जुनसमा युधि
    - युयुधानो विराटश्च द्रुपदश्च महारथः
  en: >-
    Here are heroes, great archers, the equals of Bhima and Arjuna in battle: Yuyudhana, Virata and the great chariot warrior Drupada.
  hi: >-
    यहाँ बड़े-बड़े धनुर्धर शूरवीर हैं, जो युद्ध में भीम और अर्जुन के समान हैं: युयुधान, विराट और महारथी द्रुपद।
  words: |
    atra | here | यहाँ
    śūrāḥ | heroes | शूरवीर
    mahā-iṣvāsāḥ | great archers | महान धनुर्धर
    bhīma-arjuna-samāḥ | equal to Bhima and Arjuna | भीम और अर्जुन के समान
    yudhi | in battle | युद्ध में
    yuyudhānaḥ | Yuyudhana (Satyaki) | युयुधान (सात्यकि)
    virāṭaḥ | Virata | विराट
    ca | and | और
    drupadaḥ | Drupada | द्रुपद
    ca | and | तथा
    mahā-rathaḥ | the great chariot warrior | महारथी

- verse: 5
  speaker: Sanjaya
  lines:
    - धृष्टकेतुश्चेकितानः काशिराजश्च वीर्यवान्
    - पुरुजित्कुन्तिभोजश्च शैब्यश्च नरपुङ्गवः
  en: >-
    There are Dhrishtaketu, Chekitana and the valiant king of Kashi; Purujit, Kuntibhoja and Shaibya, foremost among men.
  hi: >-
    धृष्टकेतु, चेकितान और पराक्रमी काशिराज हैं; पुरुजित, कुंतिभोज और मनुष्यों में श्रेष्ठ शैब्य हैं।
  words: |
    dhṛṣṭaketuḥ | Dhrishtaketu | धृष्टकेतु
    cekitānaḥ | Chekitana | चेकितान
    kāśi-rājaḥ | the king of Kashi | काशी के राजा
    ca | and | और
    vīryavān | valiant | पराक्रमी
    purujit | Purujit | पुरुजित
    kuntibhojaḥ | Kuntibhoja | कुंतिभोज
    ca | and | और
    śaibyaḥ | Shaibya | शैब्य
    ca | and | तथा
    nara-puṅgavaḥ | foremost among men | मनुष्यों में श्रेष्ठ

- verse: 6
  speaker: Sanjaya
  lines:
    - युधामन्युश्च विक्रान्त उत्तमौजाश्च वीर्यवान्
    - सौभद्रो द्रौपदेयाश्च सर्व एव महारथाः
  en: >-
    There are bold Yudhamanyu and valiant Uttamaujas, the son of Subhadra and the sons of Draupadi, every one of them a great chariot warrior.
  hi: >-
    पराक्रमी युधामन्यु, बलवान उत्तमौजा, सुभद्रा का पुत्र और द्रौपदी के पुत्र भी हैं। ये सभी महारथी हैं।
  words: |
    yudhāmanyuḥ | Yudhamanyu | युधामन्यु
    ca | and | और
    vikrāntaḥ | bold | पराक्रमी
    uttamaujāḥ | Uttamaujas | उत्तमौजा
    ca | and | तथा
    vīryavān | valiant | बलवान
    saubhadraḥ | Subhadra’s son (Abhimanyu) | सुभद्रा का पुत्र (अभिमन्यु)
    draupadeyāḥ | the sons of Draupadi | द्रौपदी के पुत्र
    ca | and | और
    sarve | all | सब
    eva | indeed | ही
    mahā-rathāḥ | great chariot warriors | महारथी

- verse: 7
  speaker: Sanjaya
  lines:
    - अस्माकं तु विशिष्टा ये तान्निबोध द्विजोत्तम
    - नायका मम सैन्यस्य संज्ञार्थं तान्ब्रवीमि ते
  en: >-
    Now, best of the twice-born, take note of the outstanding men on our side, the leaders of my army. I name them to you so that you may know them.
  hi: >-
    हे द्विजश्रेष्ठ, अब हमारी ओर जो विशिष्ट योद्धा हैं, उन्हें भी जान लीजिए। जो मेरी सेना के नायक हैं, उनके नाम मैं आपकी जानकारी के लिए बताता हूँ।
  words: |
    asmākam | among us | हमारे
    tu | but | किंतु
    viśiṣṭāḥ | outstanding | विशिष्ट
    ye | who | जो
    tān | them | उन्हें
    nibodha | know | जान लीजिए
    dvija-uttama | O best of the twice-born | हे द्विजश्रेष्ठ
    nāyakāḥ | the leaders | नायक
    mama | my | मेरी
    sainyasya | of the army | सेना के
    saṃjñā-artham | for your information | जानकारी के लिए
    tān | them | उन्हें
    bravīmi | I name | बताता हूँ
    te | to you | आपको

- verse: 8
  speaker: Sanjaya
  lines:
    - भवान्भीष्मश्च कर्णश्च कृपश्च समितिञ्जयः
    - अश्वत्थामा विकर्णश्च सौमदत्तिस्तथैव च
  en: >-
    We have you yourself, Bhishma, Karna, and Kripa who is victorious in battle; Ashvatthama, Vikarna and the son of Somadatta as well.
  hi: >-
    स्वयं आप, भीष्म, कर्ण और युद्ध में विजयी कृप हैं; वैसे ही अश्वत्थामा, विकर्ण और सोमदत्त के पुत्र हैं।
  words: |
    bhavān | you yourself | आप
    bhīṣmaḥ | Bhishma | भीष्म
    ca | and | और
    karṇaḥ | Karna | कर्ण
    ca | and | और
    kṛpaḥ | Kripa | कृप
    ca | and | तथा
    samitiñjayaḥ | victorious in battle | युद्ध में विजयी
    aśvatthāmā | Ashvatthama | अश्वत्थामा
    vikarṇaḥ | Vikarna | विकर्ण
    ca | and | और
    saumadattiḥ | Somadatta’s son (Bhurishravas) | सोमदत्त के पुत्र (भूरिश्रवा)
    tathā | likewise | वैसे
    eva | just so | ही
    ca | and | और

- verse: 9
  speaker: Sanjaya
  lines:
    - अन्ये च बहवः शूरा मदर्थे त्यक्तजीविताः
    - नानाशस्त्रप्रहरणाः सर्वे युद्धविशारदाः
  en: >-
    And there are many other heroes ready to lay down their lives for my sake, armed with weapons of many kinds, all skilled in war.
  hi: >-
    और भी बहुत से शूरवीर हैं, जो मेरे लिए प्राण देने को तैयार हैं। वे तरह-तरह के अस्त्र-शस्त्रों से सज्जित हैं और सभी युद्ध में निपुण हैं।
  words: |
    anye | other | दूसरे
    ca | and | और
    bahavaḥ | many | बहुत से
    śūrāḥ | heroes | शूरवीर
    mat-arthe | for my sake | मेरे लिए
    tyakta-jīvitāḥ | ready to give their lives | प्राण देने को तैयार
    nānā-śastra-praharaṇāḥ | armed with various weapons | अनेक अस्त्र-शस्त्रों वाले
    sarve | all | सभी
    yuddha-viśāradāḥ | skilled in war | युद्ध में निपुण

- verse: 10
  speaker: Sanjaya
  lines:
    - अपर्याप्तं तदस्माकं बलं भीष्माभिरक्षितम्
    - पर्याप्तं त्विदमेतेषां बलं भीमाभिरक्षितम्
  en: >-
    That force of ours, guarded by Bhishma, is unlimited, while this force of theirs, guarded by Bhima, is limited.
  hi: >-
    भीष्म द्वारा रक्षित हमारी वह सेना असीम है, जबकि भीम द्वारा रक्षित इनकी यह सेना सीमित है।
  words: |
    aparyāptam | unlimited | असीम
    tat | that | वह
    asmākam | our | हमारी
    balam | force | सेना
    bhīṣma-abhirakṣitam | guarded by Bhishma | भीष्म द्वारा रक्षित
    paryāptam | limited | सीमित
    tu | but | किंतु
    idam | this | यह
    eteṣām | their | इनकी
    balam | force | सेना
    bhīma-abhirakṣitam | guarded by Bhima | भीम द्वारा रक्षित

- verse: 11
  speaker: Sanjaya
  lines:
    - अयनेषु च सर्वेषु यथाभागमवस्थिताः
    - भीष्ममेवाभिरक्षन्तु भवन्तः सर्व एव हि
  en: >-
    So, standing at your appointed posts on every front, all of you must guard Bhishma above all.
  hi: >-
    इसलिए सब मोर्चों पर अपने-अपने नियत स्थान पर डटे रहकर आप सभी लोग सब ओर से भीष्म की ही रक्षा करें।
  words: |
    ayaneṣu | on the fronts | मोर्चों पर
    ca | and | और
    sarveṣu | on all | सब
    yathā-bhāgam | each at his post | अपने-अपने स्थान पर
    avasthitāḥ | standing | डटे हुए
    bhīṣmam | Bhishma | भीष्म की
    eva | above all | ही
    abhirakṣantu | must guard | सब ओर से रक्षा करें
    bhavantaḥ | you | आप लोग
    sarve | all | सब
    eva | without exception | ही
    hi | indeed | अवश्य

- verse: 12
  speaker: Sanjaya
  lines:
    - तस्य सञ्जनयन्हर्षं कुरुवृद्धः पितामहः
    - सिंहनादं विनद्योच्चैः शङ्खं दध्मौ प्रतापवान्
  en: >-
    Filling Duryodhana with joy, the mighty grandfather, the elder of the Kurus, roared aloud like a lion and blew his conch.
  hi: >-
    दुर्योधन के मन में हर्ष जगाते हुए कुरुवंश के वयोवृद्ध, प्रतापी पितामह ने ऊँचे स्वर में सिंह के समान गरजकर शंख बजाया।
  words: |
    tasya | his (Duryodhana’s) | उसका (दुर्योधन का)
    sañjanayan | arousing | उत्पन्न करते हुए
    harṣam | joy | हर्ष
    kuru-vṛddhaḥ | the elder of the Kurus | कुरुवंश के वयोवृद्ध
    pitāmahaḥ | the grandfather (Bhishma) | पितामह (भीष्म) ने
    siṃha-nādam | a lion’s roar | सिंह की-सी गर्जना
    vinadya | having sounded | करके
    uccaiḥ | loudly | ऊँचे स्वर में
    śaṅkham | his conch | शंख
    dadhmau | blew | बजाया
    pratāpavān | mighty | प्रतापी

- verse: 13
  speaker: Sanjaya
  lines:
    - ततः शङ्खाश्च भेर्यश्च पणवानकगोमुखाः
    - सहसैवाभ्यहन्यन्त स शब्दस्तुमुलोऽभवत्
  en: >-
    Then all at once there came a burst of conches, kettledrums, tabors, war drums and horns, and the noise swelled to an uproar.
  hi: >-
    फिर शंख, नगाड़े, ढोल, मृदंग और रणसिंघे एकाएक बज उठे। वह नाद बड़ा प्रचंड था।
  words: |
    tataḥ | then | फिर
    śaṅkhāḥ | conches | शंख
    ca | and | और
    bheryaḥ | kettledrums | नगाड़े
    ca | and | तथा
    paṇava-ānaka-gomukhāḥ | tabors, war drums and horns | ढोल, मृदंग और रणसिंघे
    sahasā | at once | एकाएक
    eva | quite | ही
    abhyahanyanta | were sounded | बज उठे
    saḥ | that | वह
    śabdaḥ | noise | नाद
    tumulaḥ | tumultuous | प्रचंड
    abhavat | was | हुआ

- verse: 14
  speaker: Sanjaya
  lines:
    - ततः श्वेतैर्हयैर्युक्ते महति स्यन्दने स्थितौ
    - माधवः पाण्डवश्चैव दिव्यौ शङ्खौ प्रदध्मतुः
  en: >-
    Then Madhava and the son of Pandu, who stood in a great chariot drawn by white horses, sounded their divine conches too.
  hi: >-
    तब सफ़ेद घोड़ों से जुते विशाल रथ में स्थित माधव और पांडुपुत्र ने भी अपने दिव्य शंख बजाए।
  words: |
    tataḥ | then | तब
    śvetaiḥ | with white | सफ़ेद
    hayaiḥ | with horses | घोड़ों से
    yukte | yoked | जुते हुए
    mahati | in a great | विशाल
    syandane | in a chariot | रथ में
    sthitau | both standing | स्थित
    mādhavaḥ | Madhava (Krishna) | माधव (कृष्ण) ने
    pāṇḍavaḥ | Pandu’s son (Arjuna) | पांडुपुत्र (अर्जुन) ने
    ca | and | और
    eva | also | भी
    divyau | divine | दिव्य
    śaṅkhau | their two conches | दोनों शंख
    pradadhmatuḥ | blew | बजाए

- verse: 15
  speaker: Sanjaya
  lines:
    - पाञ्चजन्यं हृषीकेशो देवदत्तं धनञ्जयः
    - पौण्ड्रं दध्मौ महाशङ्खं भीमकर्मा वृकोदरः
  en: >-
    Hrishikesha blew Panchajanya, and Dhananjaya blew Devadatta. Vrikodara, the doer of fearsome deeds, blew the great conch Paundra.
  hi: >-
    हृषीकेश ने पांचजन्य, धनंजय ने देवदत्त और भयंकर कर्म करने वाले वृकोदर ने पौंड्र नाम का महाशंख बजाया।
  words: |
    pāñcajanyam | the conch Panchajanya | पांचजन्य शंख
    hṛṣīkeśaḥ | Hrishikesha (Krishna) | हृषीकेश (कृष्ण) ने
    devadattam | the conch Devadatta | देवदत्त शंख
    dhanañjayaḥ | Dhananjaya (Arjuna) | धनंजय (अर्जुन) ने
    pauṇḍram | Paundra | पौंड्र नाम का
    dadhmau | blew | बजाया
    mahā-śaṅkham | the great conch | महाशंख
    bhīma-karmā | doer of fearsome deeds | भयंकर कर्म करने वाले
    vṛka-udaraḥ | Vrikodara (Bhima) | वृकोदर (भीम) ने

- verse: 16
  speaker: Sanjaya
  lines:
    - अनन्तविजयं राजा कुन्तीपुत्रो युधिष्ठिरः
    - नकुलः सहदेवश्च सुघोषमणिपुष्पकौ
  en: >-
    King Yudhishthira, the son of Kunti, blew Anantavijaya; Nakula and Sahadeva blew Sughosha and Manipushpaka.
  hi: >-
    कुंतीपुत्र राजा युधिष्ठिर ने अनंतविजय, और नकुल तथा सहदेव ने सुघोष और मणिपुष्पक शंख बजाए।
  words: |
    anantavijayam | the conch Anantavijaya | अनंतविजय शंख
    rājā | King | राजा
    kuntī-putraḥ | the son of Kunti | कुंतीपुत्र
    yudhiṣṭhiraḥ | Yudhishthira | युधिष्ठिर ने
    nakulaḥ | Nakula | नकुल ने
    sahadevaḥ | Sahadeva | सहदेव ने
    ca | and | और
    sughoṣa-maṇipuṣpakau | the conches Sughosha and Manipushpaka | सुघोष और मणिपुष्पक शंख

- verse: 17
  speaker: Sanjaya
  lines:
    - काश्यश्च परमेष्वासः शिखण्डी च महारथः
    - धृष्टद्युम्नो विराटश्च सात्यकिश्चापराजितः
  en: >-
    There too were that supreme archer the king of Kashi, the great chariot warrior Shikhandi, Dhrishtadyumna, Virata and the undefeated Satyaki.
  hi: >-
    श्रेष्ठ धनुर्धर काशिराज, महारथी शिखंडी, धृष्टद्युम्न, विराट और अपराजित सात्यकि भी थे।
  words: |
    kāśyaḥ | the king of Kashi | काशी के राजा
    ca | and | और
    parama-iṣvāsaḥ | a supreme archer | श्रेष्ठ धनुर्धर
    śikhaṇḍī | Shikhandi | शिखंडी
    ca | and | और
    mahā-rathaḥ | the great chariot warrior | महारथी
    dhṛṣṭadyumnaḥ | Dhrishtadyumna | धृष्टद्युम्न
    virāṭaḥ | Virata | विराट
    ca | and | तथा
    sātyakiḥ | Satyaki | सात्यकि
    ca | and | और
    aparājitaḥ | undefeated | अपराजित

- verse: 18
  speaker: Sanjaya
  lines:
    - द्रुपदो द्रौपदेयाश्च सर्वशः पृथिवीपते
    - सौभद्रश्च महाबाहुः शङ्खान्दध्मुः पृथक्पृथक्
  en: >-
    O lord of the earth, on every side Drupada, the sons of Draupadi and the mighty-armed son of Subhadra blew their conches, each his own.
  hi: >-
    हे पृथ्वीपति, द्रुपद, द्रौपदी के पुत्र और सुभद्रा का महाबाहु पुत्र, इन सबने सब ओर से अलग-अलग शंख बजाए।
  words: |
    drupadaḥ | Drupada | द्रुपद ने
    draupadeyāḥ | the sons of Draupadi | द्रौपदी के पुत्रों ने
    ca | and | और
    sarvaśaḥ | on every side | सब ओर से
    pṛthivī-pate | O lord of earth (Dhritarashtra) | हे पृथ्वीपति (धृतराष्ट्र)
    saubhadraḥ | Subhadra’s son (Abhimanyu) | सुभद्रापुत्र (अभिमन्यु) ने
    ca | and | तथा
    mahā-bāhuḥ | mighty-armed | महाबाहु
    śaṅkhān | their conches | शंख
    dadhmuḥ | blew | बजाए
    pṛthak | each | अलग
    pṛthak | separately | अलग

- verse: 19
  speaker: Sanjaya
  lines:
    - स घोषो धार्तराष्ट्राणां हृदयानि व्यदारयत्
    - नभश्च पृथिवीं चैव तुमुलो व्यनुनादयन्
  en: >-
    That tumultuous sound, making sky and earth echo, tore the hearts of the sons of Dhritarashtra.
  hi: >-
    आकाश और पृथ्वी को गुँजाते हुए उस प्रचंड घोष ने धृतराष्ट्र के पुत्रों के हृदय चीर दिए।
  words: |
    saḥ | that | उस
    ghoṣaḥ | sound | घोष ने
    dhārtarāṣṭrāṇām | of the sons of Dhritarashtra | धृतराष्ट्र के पुत्रों के
    hṛdayāni | the hearts | हृदयों को
    vyadārayat | tore | चीर दिया
    nabhaḥ | the sky | आकाश को
    ca | and | और
    pṛthivīm | the earth | पृथ्वी को
    ca | and | तथा
    eva | also | भी
    tumulaḥ | tumultuous | प्रचंड
    vyanunādayan | causing to echo | गुँजाते हुए

- verse: 20
  speaker: Sanjaya
  lines:
    - अथ व्यवस्थितान्दृष्ट्वा धार्तराष्ट्रान्कपिध्वजः
    - प्रवृत्ते शस्त्रसम्पाते धनुरुद्यम्य पाण्डवः
  en: >-
    Then, as the clash of weapons was beginning, the son of Pandu, whose banner bears the monkey, saw the sons of Dhritarashtra standing in their ranks and raised his bow.
  hi: >-
    फिर जब शस्त्र चलने को ही थे, तब वानर की ध्वजा वाले पांडुपुत्र ने धृतराष्ट्र के पुत्रों को मोर्चा बाँधे खड़े देखकर धनुष उठाया।
  words: |
    atha | then | फिर
    vyavasthitān | standing in their ranks | मोर्चा बाँधे खड़े
    dṛṣṭvā | having seen | देखकर
    dhārtarāṣṭrān | the sons of Dhritarashtra | धृतराष्ट्र के पुत्रों को
    kapi-dhvajaḥ | with the monkey banner | वानर की ध्वजा वाले
    pravṛtte | as it was beginning | आरंभ होने के समय
    śastra-sampāte | at the clash of weapons | शस्त्रों का प्रहार
    dhanuḥ | his bow | धनुष
    udyamya | having raised | उठाकर
    pāṇḍavaḥ | Pandu’s son (Arjuna) | पांडुपुत्र (अर्जुन) ने

- verse: 21
  speaker: Arjuna
  firstLineSpeaker: Sanjaya
  lines:
    - हृषीकेशं तदा वाक्यमिदमाह महीपते
    - सेनयोरुभयोर्मध्ये रथं स्थापय मेऽच्युत
  en: >-
    Then, O lord of the earth, he spoke these words to Hrishikesha: “Achyuta, halt my chariot between the two armies.”
  hi: >-
    हे पृथ्वीपति, तब उन्होंने हृषीकेश से यह बात कही: “हे अच्युत, मेरे रथ को दोनों सेनाओं के बीच खड़ा कीजिए।”
  words: |
    hṛṣīkeśam | to Hrishikesha (Krishna) | हृषीकेश (कृष्ण) से
    tadā | then | तब
    vākyam | words | बात
    idam | these | यह
    āha | he spoke | कही
    mahī-pate | O lord of earth (Dhritarashtra) | हे पृथ्वीपति (धृतराष्ट्र)
    senayoḥ | of the armies | सेनाओं के
    ubhayoḥ | of both | दोनों
    madhye | in the middle | बीच में
    ratham | chariot | रथ को
    sthāpaya | halt | खड़ा कीजिए
    me | my | मेरे
    acyuta | O Achyuta (Krishna) | हे अच्युत (कृष्ण)

- verse: 22
  speaker: Arjuna
  lines:
    - यावदेतान्निरीक्षेऽहं योद्धुकामानवस्थितान्
    - कैर्मया सह योद्धव्यमस्मिन्रणसमुद्यमे
  en: >-
    Let me look closely at these men who stand here longing for battle, and see with whom I must fight in this undertaking of war.
  hi: >-
    मैं युद्ध की इच्छा से खड़े इन लोगों को अच्छी तरह देख तो लूँ कि युद्ध के इस उद्यम में मुझे किन-किन से लड़ना है।
  words: |
    yāvat | so that | ताकि
    etān | these men | इन लोगों को
    nirīkṣe | may look closely at | अच्छी तरह देख लूँ
    aham | I | मैं
    yoddhu-kāmān | longing to fight | युद्ध की इच्छा वाले
    avasthitān | standing here | खड़े हुए
    kaiḥ | with whom | किनके
    mayā | by me | मुझे
    saha | together with | साथ
    yoddhavyam | it must be fought | लड़ना है
    asmin | in this | इस
    raṇa-samudyame | in the undertaking of war | युद्ध के उद्यम में

- verse: 23
  speaker: Arjuna
  lines:
    - योत्स्यमानानवेक्षेऽहं य एतेऽत्र समागताः
    - धार्तराष्ट्रस्य दुर्बुद्धेर्युद्धे प्रियचिकीर्षवः
  en: >-
    Let me see those who have come together here ready to fight, wishing to please the evil-minded son of Dhritarashtra in battle.
  hi: >-
    धृतराष्ट्र के दुर्बुद्धि पुत्र को युद्ध में प्रसन्न करने की इच्छा से जो लोग यहाँ जुटे हैं और लड़ने को तैयार हैं, उन्हें मैं देख लूँ।
  words: |
    yotsyamānān | those about to fight | लड़ने को तैयार लोगों को
    avekṣe | would see | देख लूँ
    aham | I | मैं
    ye | who | जो
    ete | these | ये
    atra | here | यहाँ
    samāgatāḥ | have come together | जुटे हैं
    dhārtarāṣṭrasya | of Dhritarashtra’s son (Duryodhana) | धृतराष्ट्र के पुत्र (दुर्योधन) का
    durbuddheḥ | of the evil-minded | दुर्बुद्धि
    yuddhe | in battle | युद्ध में
    priya-cikīrṣavaḥ | wishing to do a favour | प्रिय करने के इच्छुक

- verse: 24
  speaker: Sanjaya
  lines:
    - एवमुक्तो हृषीकेशो गुडाकेशेन भारत
    - सेनयोरुभयोर्मध्ये स्थापयित्वा रथोत्तमम्
  en: >-
    O Bharata, when Gudakesha had spoken to him in this way, Hrishikesha halted that finest of chariots between the two armies.
  hi: >-
    हे भारत, गुडाकेश के ऐसा कहने पर हृषीकेश ने उस उत्तम रथ को दोनों सेनाओं के बीच खड़ा कर दिया।
  words: |
    evam | in this way | इस प्रकार
    uktaḥ | addressed | कहे जाने पर
    hṛṣīkeśaḥ | Hrishikesha (Krishna) | हृषीकेश (कृष्ण) ने
    guḍākeśena | by Gudakesha (Arjuna) | गुडाकेश (अर्जुन) द्वारा
    bhārata | O Bharata (Dhritarashtra) | हे भारत (धृतराष्ट्र)
    senayoḥ | of the armies | सेनाओं के
    ubhayoḥ | of both | दोनों
    madhye | in the middle | बीच में
    sthāpayitvā | having halted | खड़ा करके
    ratha-uttamam | the finest of chariots | उत्तम रथ को

- verse: 25
  speaker: Sanjaya
  lines:
    - भीष्मद्रोणप्रमुखतः सर्वेषां च महीक्षिताम्
    - उवाच पार्थ पश्यैतान्समवेतान्कुरूनिति
  en: >-
    In front of Bhishma, Drona and all the rulers of the earth, he said, “Partha, look at these Kurus gathered here.”
  hi: >-
    भीष्म, द्रोण और सब राजाओं के सामने उन्होंने कहा, “हे पार्थ, यहाँ इकट्ठे हुए इन कुरुवंशियों को देखो।”
  words: |
    bhīṣma-droṇa-pramukhataḥ | facing Bhishma and Drona | भीष्म और द्रोण के सामने
    sarveṣām | of all | सब
    ca | and | और
    mahī-kṣitām | of the earth’s rulers | राजाओं के
    uvāca | he said | कहा
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    paśya | look at | देखो
    etān | these | इन
    samavetān | gathered | इकट्ठे हुए
    kurūn | Kurus | कुरुवंशियों को
    iti | thus | ऐसा

- verse: 26
  speaker: Sanjaya
  lines:
    - तत्रापश्यत्स्थितान्पार्थः पितॄनथ पितामहान्
    - आचार्यान्मातुलान्भ्रातॄन्पुत्रान्पौत्रान्सखींस्तथा
  en: >-
    Partha saw them standing there: fathers and grandfathers, teachers, maternal uncles, brothers, sons, grandsons and companions.
  hi: >-
    वहाँ पार्थ ने पिता-तुल्य बड़ों, पितामहों, आचार्यों, मामाओं, भाइयों, पुत्रों, पौत्रों और मित्रों को खड़े देखा।
  words: |
    tatra | there | वहाँ
    apaśyat | saw | देखा
    sthitān | standing | खड़े हुए
    pārthaḥ | Partha (Arjuna) | पार्थ (अर्जुन) ने
    pitṝn | fathers | पिता-तुल्य बड़ों को
    atha | and | और
    pitāmahān | grandfathers | पितामहों को
    ācāryān | teachers | आचार्यों को
    mātulān | maternal uncles | मामाओं को
    bhrātṝn | brothers | भाइयों को
    putrān | sons | पुत्रों को
    pautrān | grandsons | पौत्रों को
    sakhīn | companions | मित्रों को
    tathā | as well | तथा

- verse: 27
  speaker: Sanjaya
  lines:
    - श्वशुरान्सुहृदश्चैव सेनयोरुभयोरपि
    - तान्समीक्ष्य स कौन्तेयः सर्वान्बन्धूनवस्थितान्
  en: >-
    He saw fathers-in-law and friends too, in both armies. The son of Kunti looked closely at all these kinsmen standing there.
  hi: >-
    दोनों ही सेनाओं में ससुर और हितैषी भी दिखाई दिए। कुंतीपुत्र ने वहाँ खड़े उन सब बंधुओं को ध्यान से देखा।
  words: |
    śvaśurān | fathers-in-law | ससुरों को
    suhṛdaḥ | friends | हितैषियों को
    ca | and | और
    eva | too | भी
    senayoḥ | in the armies | सेनाओं में
    ubhayoḥ | in both | दोनों
    api | alike | ही
    tān | those | उन
    samīkṣya | having looked at | देखकर
    saḥ | he | वे
    kaunteyaḥ | the son of Kunti (Arjuna) | कुंतीपुत्र (अर्जुन)
    sarvān | all | सब
    bandhūn | kinsmen | बंधुओं को
    avasthitān | standing there | खड़े हुए

- verse: 28
  speaker: Arjuna
  firstLineSpeaker: Sanjaya
  lines:
    - कृपया परयाविष्टो विषीदन्निदमब्रवीत्
    - दृष्ट्वेमं स्वजनं कृष्ण युयुत्सुं समुपस्थितम्
  en: >-
    Overcome by deep compassion, he said in sorrow: “Krishna, I see these, my own people, standing here eager to fight.”
  hi: >-
    गहरी करुणा से भरकर वे विषाद करते हुए यह बोले: “हे कृष्ण, मैं युद्ध की इच्छा से सामने खड़े इन स्वजनों को देख रहा हूँ।”
  words: |
    kṛpayā | by compassion | करुणा से
    parayā | deep | गहरी
    āviṣṭaḥ | overcome | भरे हुए
    viṣīdan | sorrowing | विषाद करते हुए
    idam | this | यह
    abravīt | he said | बोले
    dṛṣṭvā | having seen | देखकर
    imam | these | इन
    sva-janam | my own people | स्वजनों को
    kṛṣṇa | O Krishna | हे कृष्ण
    yuyutsum | eager to fight | युद्ध के इच्छुक
    samupasthitam | standing here | सामने खड़े

- verse: 29
  speaker: Arjuna
  lines:
    - सीदन्ति मम गात्राणि मुखं च परिशुष्यति
    - वेपथुश्च शरीरे मे रोमहर्षश्च जायते
  en: >-
    My limbs give way and my mouth goes dry. My body trembles and my hair stands on end.
  hi: >-
    मेरे अंग शिथिल हो रहे हैं और मुँह सूख रहा है। मेरा शरीर काँप रहा है और रोंगटे खड़े हो रहे हैं।
  words: |
    sīdanti | give way | शिथिल हो रहे हैं
    mama | my | मेरे
    gātrāṇi | limbs | अंग
    mukham | my mouth | मुँह
    ca | and | और
    pariśuṣyati | goes dry | सूख रहा है
    vepathuḥ | trembling | कंपन
    ca | and | और
    śarīre | in the body | शरीर में
    me | my | मेरे
    roma-harṣaḥ | bristling of the hair | रोमांच
    ca | and | तथा
    jāyate | arises | हो रहा है

- verse: 30
  speaker: Arjuna
  lines:
    - गाण्डीवं स्रंसते हस्तात्त्वक्चैव परिदह्यते
    - न च शक्नोम्यवस्थातुं भ्रमतीव च मे मनः
  en: >-
    The bow Gandiva is sliding out of my hand, and my skin is burning. I cannot stand steady, and my mind seems to whirl.
  hi: >-
    गांडीव हाथ से फिसल रहा है और त्वचा भी जल रही है। मैं खड़ा नहीं रह पा रहा हूँ, और मेरा मन मानो चक्कर खा रहा है।
  words: |
    gāṇḍīvam | the bow Gandiva | गांडीव धनुष
    sraṃsate | slips | फिसल रहा है
    hastāt | from my hand | हाथ से
    tvak | my skin | त्वचा
    ca | and | और
    eva | too | भी
    paridahyate | burns all over | जल रही है
    na | not | नहीं
    ca | and | और
    śaknomi | I am able | समर्थ हूँ
    avasthātum | to stand steady | खड़े रहने में
    bhramati | whirls | चक्कर खा रहा है
    iva | as if | मानो
    ca | and | और
    me | my | मेरा
    manaḥ | mind | मन

- verse: 31
  speaker: Arjuna
  lines:
    - निमित्तानि च पश्यामि विपरीतानि केशव
    - न च श्रेयोऽनुपश्यामि हत्वा स्वजनमाहवे
  en: >-
    I see omens of misfortune, Keshava, and I foresee no good in killing my own people in battle.
  hi: >-
    हे केशव, मुझे शकुन भी विपरीत दिखाई दे रहे हैं, और युद्ध में स्वजनों को मारकर मैं कोई कल्याण नहीं देखता।
  words: |
    nimittāni | omens | शकुन
    ca | and | भी
    paśyāmi | I see | देखता हूँ
    viparītāni | adverse | विपरीत
    keśava | O Keshava (Krishna) | हे केशव (कृष्ण)
    na | not | नहीं
    ca | and | और
    śreyaḥ | good | कल्याण
    anupaśyāmi | I foresee | देखता हूँ
    hatvā | after killing | मारकर
    sva-janam | my own people | स्वजनों को
    āhave | in battle | युद्ध में

- verse: 32
  speaker: Arjuna
  lines:
    - न काङ्क्षे विजयं कृष्ण न च राज्यं सुखानि च
    - किं नो राज्येन गोविन्द किं भोगैर्जीवितेन वा
  en: >-
    I do not want victory, Krishna, nor a kingdom, nor pleasures. What use is a kingdom to us, Govinda? What use are enjoyments, or life itself?
  hi: >-
    हे कृष्ण, मैं न विजय चाहता हूँ, न राज्य और न सुख। हे गोविंद, हमें राज्य से क्या लाभ? भोगों से या जीवन से भी क्या लाभ?
  words: |
    na | not | नहीं
    kāṅkṣe | I want | चाहता हूँ
    vijayam | victory | विजय
    kṛṣṇa | O Krishna | हे कृष्ण
    na | not | न
    ca | and | और
    rājyam | a kingdom | राज्य
    sukhāni | pleasures | सुख
    ca | and | तथा
    kim | what use | क्या लाभ
    naḥ | to us | हमें
    rājyena | with a kingdom | राज्य से
    govinda | O Govinda (Krishna) | हे गोविंद (कृष्ण)
    kim | what use | क्या लाभ
    bhogaiḥ | with enjoyments | भोगों से
    jīvitena | with life | जीवन से
    vā | or | या

- verse: 33
  speaker: Arjuna
  lines:
    - येषामर्थे काङ्क्षितं नो राज्यं भोगाः सुखानि च
    - त इमेऽवस्थिता युद्धे प्राणांस्त्यक्त्वा धनानि च
  en: >-
    The very people for whose sake we wanted a kingdom, enjoyments and pleasures stand here in battle, giving up their lives and their wealth.
  hi: >-
    जिनके लिए हमने राज्य, भोग और सुख चाहे थे, वे ही अपने प्राण और धन छोड़कर यहाँ युद्ध में खड़े हैं।
  words: |
    yeṣām | whose | जिनके
    arthe | for the sake | लिए
    kāṅkṣitam | was wanted | चाहा गया
    naḥ | by us | हमारे द्वारा
    rājyam | a kingdom | राज्य
    bhogāḥ | enjoyments | भोग
    sukhāni | pleasures | सुख
    ca | and | और
    te | they | वे
    ime | these very people | ये लोग
    avasthitāḥ | stand | खड़े हैं
    yuddhe | in battle | युद्ध में
    prāṇān | their lives | प्राणों को
    tyaktvā | having given up | छोड़कर
    dhanāni | their wealth | धन को
    ca | and | और

- verse: 34
  speaker: Arjuna
  lines:
    - आचार्याः पितरः पुत्रास्तथैव च पितामहाः
    - मातुलाः श्वशुराः पौत्राः श्यालाः सम्बन्धिनस्तथा
  en: >-
    They are teachers, fathers, sons and grandfathers too; maternal uncles, fathers-in-law, grandsons, brothers-in-law and other relatives.
  hi: >-
    ये आचार्य, पिता-तुल्य बड़े, पुत्र और वैसे ही पितामह हैं; मामा, ससुर, पौत्र, साले और दूसरे संबंधी हैं।
  words: |
    ācāryāḥ | teachers | आचार्य
    pitaraḥ | fathers | पिता-तुल्य बड़े
    putrāḥ | sons | पुत्र
    tathā | likewise | वैसे
    eva | too | ही
    ca | and | और
    pitāmahāḥ | grandfathers | पितामह
    mātulāḥ | maternal uncles | मामा
    śvaśurāḥ | fathers-in-law | ससुर
    pautrāḥ | grandsons | पौत्र
    śyālāḥ | brothers-in-law | साले
    sambandhinaḥ | relatives | संबंधी
    tathā | as well | तथा

- verse: 35
  speaker: Arjuna
  lines:
    - एतान्न हन्तुमिच्छामि घ्नतोऽपि मधुसूदन
    - अपि त्रैलोक्यराज्यस्य हेतोः किं नु महीकृते
  en: >-
    I do not wish to kill them, Madhusudana, even if they kill me: not even to rule the three worlds, let alone for this earth.
  hi: >-
    हे मधुसूदन, ये मुझे मारें तो भी मैं इन्हें मारना नहीं चाहता, तीनों लोकों के राज्य के लिए भी नहीं; फिर इस पृथ्वी के लिए तो बात ही क्या?
  words: |
    etān | them | इन्हें
    na | not | नहीं
    hantum | to kill | मारना
    icchāmi | I wish | चाहता हूँ
    ghnataḥ | though they kill | मारने वालों को
    api | even | भी
    madhusūdana | O Madhusudana (Krishna) | हे मधुसूदन (कृष्ण)
    api | even | भी
    trailokya-rājyasya | of ruling the three worlds | तीनों लोकों के राज्य के
    hetoḥ | for the sake | लिए
    kim | how much less | बात ही क्या
    nu | then | फिर
    mahī-kṛte | for the earth | पृथ्वी के लिए

- verse: 36
  speaker: Arjuna
  lines:
    - निहत्य धार्तराष्ट्रान्नः का प्रीतिः स्याज्जनार्दन
    - पापमेवाश्रयेदस्मान्हत्वैतानाततायिनः
  en: >-
    What joy could we have, Janardana, in killing the sons of Dhritarashtra? Only sin would cling to us if we killed these aggressors.
  hi: >-
    हे जनार्दन, धृतराष्ट्र के पुत्रों को मारकर हमें क्या प्रसन्नता होगी? इन आततायियों को मारने से हमें पाप ही लगेगा।
  words: |
    nihatya | after killing | मारकर
    dhārtarāṣṭrān | the sons of Dhritarashtra | धृतराष्ट्र के पुत्रों को
    naḥ | for us | हमें
    kā | what | क्या
    prītiḥ | joy | प्रसन्नता
    syāt | could there be | होगी
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)
    pāpam | sin | पाप
    eva | only | ही
    āśrayet | would cling | लगेगा
    asmān | to us | हमें
    hatvā | after killing | मारकर
    etān | these | इन
    ātatāyinaḥ | aggressors | आततायियों को

- verse: 37
  speaker: Arjuna
  lines:
    - तस्मान्नार्हा वयं हन्तुं धार्तराष्ट्रान्स्वबान्धवान्
    - स्वजनं हि कथं हत्वा सुखिनः स्याम माधव
  en: >-
    So it is not right for us to kill the sons of Dhritarashtra, our own kinsmen. How could we be happy, Madhava, after killing our own people?
  hi: >-
    इसलिए अपने ही बंधु धृतराष्ट्र के पुत्रों को मारना हमारे लिए उचित नहीं है। हे माधव, स्वजनों को मारकर भला हम कैसे सुखी होंगे?
  words: |
    tasmāt | therefore | इसलिए
    na | not | नहीं
    arhāḥ | justified | योग्य हैं
    vayam | we | हम
    hantum | in killing | मारने के
    dhārtarāṣṭrān | the sons of Dhritarashtra | धृतराष्ट्र के पुत्रों को
    sva-bāndhavān | our own kinsmen | अपने बंधुओं को
    sva-janam | our own people | स्वजनों को
    hi | for | क्योंकि
    katham | how | कैसे
    hatvā | after killing | मारकर
    sukhinaḥ | happy | सुखी
    syāma | could we be | हम होंगे
    mādhava | O Madhava (Krishna) | हे माधव (कृष्ण)

- verse: 38
  speaker: Arjuna
  lines:
    - यद्यप्येते न पश्यन्ति लोभोपहतचेतसः
    - कुलक्षयकृतं दोषं मित्रद्रोहे च पातकम्
  en: >-
    Granted, these men, their minds ruined by greed, see no wrong in destroying a family and no crime in betraying friends.
  hi: >-
    माना कि लोभ से भ्रष्ट चित्त वाले ये लोग कुल के नाश से होने वाले दोष को और मित्रों से द्रोह करने के पाप को नहीं देखते।
  words: |
    yadi | if | यदि
    api | even | भी
    ete | these men | ये लोग
    na | not | नहीं
    paśyanti | see | देखते
    lobha-upahata-cetasaḥ | with minds ruined by greed | लोभ से भ्रष्ट चित्त वाले
    kula-kṣaya-kṛtam | caused by destroying a family | कुलनाश से होने वाले
    doṣam | the wrong | दोष को
    mitra-drohe | in betraying friends | मित्रों से द्रोह में
    ca | and | और
    pātakam | the crime | पाप को

- verse: 39
  speaker: Arjuna
  lines:
    - कथं न ज्ञेयमस्माभिः पापादस्मान्निवर्तितुम्
    - कुलक्षयकृतं दोषं प्रपश्यद्भिर्जनार्दन
  en: >-
    We clearly see the wrong in destroying a family, Janardana. How can we not know that we must turn back from this sin?
  hi: >-
    हे जनार्दन, कुल के नाश से होने वाले दोष को स्पष्ट देखने वाले हम इस पाप से हटने की बात क्यों न समझें?
  words: |
    katham | how | क्यों
    na | not | नहीं
    jñeyam | should it be known | समझना चाहिए
    asmābhiḥ | by us | हमें
    pāpāt | from sin | पाप से
    asmāt | from this | इस
    nivartitum | to turn back | हटना
    kula-kṣaya-kṛtam | caused by destroying a family | कुलनाश से होने वाले
    doṣam | the wrong | दोष को
    prapaśyadbhiḥ | by those who clearly see | स्पष्ट देखने वालों को
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)

- verse: 40
  speaker: Arjuna
  lines:
    - कुलक्षये प्रणश्यन्ति कुलधर्माः सनातनाः
    - धर्मे नष्टे कुलं कृत्स्नमधर्मोऽभिभवत्युत
  en: >-
    When a family is destroyed, its age-old dharmas perish; and when dharma is lost, adharma overwhelms the whole family.
  hi: >-
    कुल का नाश होने पर सनातन कुलधर्म नष्ट हो जाते हैं, और धर्म के नष्ट होने पर सारे कुल को अधर्म दबा लेता है।
  words: |
    kula-kṣaye | on a family’s destruction | कुल का नाश होने पर
    praṇaśyanti | perish | नष्ट हो जाते हैं
    kula-dharmāḥ | the family’s dharmas | कुलधर्म
    sanātanāḥ | age-old | सनातन
    dharme | when dharma | धर्म के
    naṣṭe | is lost | नष्ट होने पर
    kulam | the family | कुल को
    kṛtsnam | whole | सारे
    adharmaḥ | adharma | अधर्म
    abhibhavati | overwhelms | दबा लेता है
    uta | and | और

- verse: 41
  speaker: Arjuna
  lines:
    - अधर्माभिभवात्कृष्ण प्रदुष्यन्ति कुलस्त्रियः
    - स्त्रीषु दुष्टासु वार्ष्णेय जायते वर्णसङ्करः
  en: >-
    When adharma prevails, Krishna, the women of the family are corrupted; and when the women are corrupted, Varshneya, the social orders become mixed.
  hi: >-
    हे कृष्ण, अधर्म के छा जाने से कुल की स्त्रियाँ दूषित हो जाती हैं, और हे वार्ष्णेय, स्त्रियों के दूषित होने पर वर्णसंकर उत्पन्न होता है।
  words: |
    adharma-abhibhavāt | from the prevailing of adharma | अधर्म के छा जाने से
    kṛṣṇa | O Krishna | हे कृष्ण
    praduṣyanti | are corrupted | दूषित हो जाती हैं
    kula-striyaḥ | the women of the family | कुल की स्त्रियाँ
    strīṣu | when the women | स्त्रियों के
    duṣṭāsu | are corrupted | दूषित होने पर
    vārṣṇeya | O Varshneya (Krishna) | हे वार्ष्णेय (कृष्ण)
    jāyate | arises | उत्पन्न होता है
    varṇa-saṅkaraḥ | mixing of the social orders | वर्णों का मिश्रण

- verse: 42
  speaker: Arjuna
  lines:
    - सङ्करो नरकायैव कुलघ्नानां कुलस्य च
    - पतन्ति पितरो ह्येषां लुप्तपिण्डोदकक्रियाः
  en: >-
    This mixing leads only to hell, for the family and for those who destroy it; for their ancestors fall, deprived of the offerings of rice and water.
  hi: >-
    वर्णसंकर कुलघातियों को और कुल को नरक में ही ले जाता है, क्योंकि पिंडदान और तर्पण से वंचित होकर इनके पितरों का पतन हो जाता है।
  words: |
    saṅkaraḥ | the mixing | वर्णसंकर
    narakāya | leads to hell | नरक के लिए
    eva | only | ही
    kula-ghnānām | for the family’s destroyers | कुलघातियों के
    kulasya | for the family | कुल के
    ca | and | और
    patanti | fall | गिर जाते हैं
    pitaraḥ | ancestors | पितर
    hi | for | क्योंकि
    eṣām | their | इनके
    lupta-piṇḍa-udaka-kriyāḥ | deprived of rice and water offerings | पिंडदान और तर्पण से वंचित

- verse: 43
  speaker: Arjuna
  lines:
    - दोषैरेतैः कुलघ्नानां वर्णसङ्करकारकैः
    - उत्साद्यन्ते जातिधर्माः कुलधर्माश्च शाश्वताः
  en: >-
    Through these wrongs of those who destroy a family, which cause the social orders to mix, the enduring dharmas of caste and of family are wiped out.
  hi: >-
    कुलघातियों के इन वर्णसंकर पैदा करने वाले दोषों से सदा से चले आ रहे जातिधर्म और कुलधर्म मिट जाते हैं।
  words: |
    doṣaiḥ | by the wrongs | दोषों से
    etaiḥ | by these | इन
    kula-ghnānām | of the family’s destroyers | कुलघातियों के
    varṇa-saṅkara-kārakaiḥ | which mix the social orders | वर्णसंकर पैदा करने वाले
    utsādyante | are wiped out | मिट जाते हैं
    jāti-dharmāḥ | the dharmas of caste | जातिधर्म
    kula-dharmāḥ | the dharmas of family | कुलधर्म
    ca | and | और
    śāśvatāḥ | enduring | सदा से चले आ रहे

- verse: 44
  speaker: Arjuna
  lines:
    - उत्सन्नकुलधर्माणां मनुष्याणां जनार्दन
    - नरकेऽनियतं वासो भवतीत्यनुशुश्रुम
  en: >-
    We have heard, Janardana, that people whose family dharmas are wiped out dwell in hell for an unknown length of time.
  hi: >-
    हे जनार्दन, हम सुनते आए हैं कि जिन मनुष्यों के कुलधर्म मिट जाते हैं, उनका अनिश्चित काल तक नरक में वास होता है।
  words: |
    utsanna-kula-dharmāṇām | whose family dharmas are destroyed | जिनके कुलधर्म मिट गए, उन
    manuṣyāṇām | of people | मनुष्यों का
    janārdana | O Janardana (Krishna) | हे जनार्दन (कृष्ण)
    narake | in hell | नरक में
    aniyatam | indefinitely | अनिश्चित काल तक
    vāsaḥ | the dwelling | वास
    bhavati | is | होता है
    iti | so | ऐसा
    anuśuśruma | we have heard | हम सुनते आए हैं

- verse: 45
  speaker: Arjuna
  lines:
    - अहो बत महत्पापं कर्तुं व्यवसिता वयम्
    - यद्राज्यसुखलोभेन हन्तुं स्वजनमुद्यताः
  en: >-
    Alas, what a great sin we have resolved to commit, ready as we are to kill our own people out of greed for the pleasures of a kingdom!
  hi: >-
    हाय, कितने खेद की बात है! हम बहुत बड़ा पाप करने का निश्चय कर बैठे हैं, जो राज्य के सुख के लोभ से स्वजनों को मारने पर उतारू हैं।
  words: |
    aho | ah | हाय
    bata | alas | खेद है
    mahat | great | बहुत बड़ा
    pāpam | sin | पाप
    kartum | to commit | करने का
    vyavasitāḥ | have resolved | निश्चय कर बैठे हैं
    vayam | we | हम
    yat | in that | जो
    rājya-sukha-lobhena | from greed for royal pleasures | राज्यसुख के लोभ से
    hantum | to kill | मारने को
    sva-janam | our own people | स्वजनों को
    udyatāḥ | are ready | तैयार हैं

- verse: 46
  speaker: Arjuna
  lines:
    - यदि मामप्रतीकारमशस्त्रं शस्त्रपाणयः
    - धार्तराष्ट्रा रणे हन्युस्तन्मे क्षेमतरं भवेत्
  en: >-
    I would be better off if the sons of Dhritarashtra took up their weapons and killed me in battle while I held no weapon and made no defence.
  hi: >-
    यदि मैं निहत्था रहूँ, सामना न करूँ और धृतराष्ट्र के पुत्र हाथों में शस्त्र लेकर मुझे रण में मार डालें, तो वह मेरे लिए अधिक हितकर होगा।
  words: |
    yadi | if | यदि
    mām | me | मुझ
    apratīkāram | unresisting | सामना न करने वाले को
    aśastram | unarmed | निहत्थे को
    śastra-pāṇayaḥ | with weapons in hand | हाथों में शस्त्र लिए
    dhārtarāṣṭrāḥ | the sons of Dhritarashtra | धृतराष्ट्र के पुत्र
    raṇe | in battle | रण में
    hanyuḥ | were to kill | मार डालें
    tat | that | वह
    me | for me | मेरे लिए
    kṣemataram | better | अधिक हितकर
    bhavet | would be | होगा

- verse: 47
  speaker: Sanjaya
  lines:
    - एवमुक्त्वार्जुनः सङ्ख्ये रथोपस्थ उपाविशत्
    - विसृज्य सशरं चापं शोकसंविग्नमानसः
  en: >-
    Having said this on the battlefield, Arjuna let go of his bow and arrows and sat down on the seat of the chariot, his mind shaken with grief.
  hi: >-
    रणभूमि में ऐसा कहकर, शोक से व्याकुल मन वाले अर्जुन बाण सहित धनुष छोड़कर रथ के आसन पर बैठ गए।
  words: |
    evam | thus | ऐसा
    uktvā | having spoken | कहकर
    arjunaḥ | Arjuna | अर्जुन
    saṅkhye | on the battlefield | रणभूमि में
    ratha-upasthe | on the chariot’s seat | रथ के आसन पर
    upāviśat | sat down | बैठ गए
    visṛjya | having let go | छोड़कर
    sa-śaram | with the arrows | बाण सहित
    cāpam | his bow | धनुष को
    śoka-saṃvigna-mānasaḥ | his mind shaken with grief | शोक से व्याकुल मन वाले
