- verse: 1
  speaker: Sanjaya
  lines:
    - तं तथा कृपयाविष्टमश्रुपूर्णाकुलेक्षणम्
    - विषीदन्तमिदं वाक्यमुवाच मधुसूदनः
  en: >-
    Arjuna was sorrowing in this way, overcome by compassion, his eyes troubled and full of tears, when Madhusudana spoke these words to him.
  hi: >-
    इस प्रकार करुणा से भरे, आँसुओं से डबडबाई व्याकुल आँखों वाले और विषाद में डूबे अर्जुन से मधुसूदन ने यह बात कही।
  words: |
    tam | to him | उनसे
    tathā | in this way | इस प्रकार
    kṛpayā | by compassion | करुणा से
    āviṣṭam | overcome | भरे हुए
    aśru-pūrṇa-ākula-īkṣaṇam | with troubled, tear-filled eyes | आँसू भरी व्याकुल आँखों वाले
    viṣīdantam | sorrowing | विषाद करते हुए
    idam | these | यह
    vākyam | words | बात
    uvāca | spoke | कही
    madhusūdanaḥ | Madhusudana (Krishna) | मधुसूदन (कृष्ण) ने

- verse: 2
  speaker: Krishna
  lines:
    - कुतस्त्वा कश्मलमिदं विषमे समुपस्थितम्
    - अनार्यजुष्टमस्वर्ग्यमकीर्तिकरमर्जुन
  en: >-
    From where has this dejection come upon you in the hour of crisis, Arjuna? It is not the way of the noble, it does not lead to heaven, and it brings disgrace.
  hi: >-
    हे अर्जुन, संकट की इस घड़ी में तुम पर यह विषाद कहाँ से आ छाया? यह श्रेष्ठ लोगों का आचरण नहीं है, स्वर्ग देने वाला नहीं है और अपयश लाने वाला है।
  words: |
    kutaḥ | from where | कहाँ से
    tvā | upon you | तुम पर
    kaśmalam | dejection | विषाद
    idam | this | यह
    viṣame | in a crisis | संकट की घड़ी में
    samupasthitam | has come | आ छाया
    anārya-juṣṭam | favoured by the ignoble | ओछे लोगों का अपनाया हुआ
    asvargyam | not leading to heaven | स्वर्ग न देने वाला
    akīrti-karam | bringing disgrace | अपयश लाने वाला
    arjuna | O Arjuna | हे अर्जुन

- verse: 3
  speaker: Krishna
  lines:
    - क्लैब्यं मा स्म गमः पार्थ नैतत्त्वय्युपपद्यते
    - क्षुद्रं हृदयदौर्बल्यं त्यक्त्वोत्तिष्ठ परन्तप
  en: >-
    Do not give in to cowardice, Partha; it is unworthy of you. Put this petty weakness out of your heart and get to your feet, scorcher of foes.
  hi: >-
    हे पार्थ, कायरता के वश में मत हो; यह तुम्हें शोभा नहीं देती। हे परंतप, हृदय की तुच्छ दुर्बलता छोड़कर उठ खड़े हो।
  words: |
    klaibyam | to cowardice | कायरता को
    mā | do not | मत
    sma | at all | बिलकुल
    gamaḥ | give in | प्राप्त हो
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    na | not | नहीं
    etat | this | यह
    tvayi | in you | तुममें
    upapadyate | is fitting | शोभा देती
    kṣudram | petty | तुच्छ
    hṛdaya-daurbalyam | weakness of heart | हृदय की दुर्बलता को
    tyaktvā | having cast off | छोड़कर
    uttiṣṭha | stand up | उठ खड़े हो
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)

- verse: 4
  speaker: Arjuna
  lines:
    - कथं भीष्ममहं सङ्ख्ये द्रोणं च मधुसूदन
    - इषुभिः प्रतियोत्स्यामि पूजार्हावरिसूदन
  en: >-
    Madhusudana, how can I fight Bhishma and Drona with arrows in battle? They both deserve my reverence, slayer of enemies.
  hi: >-
    हे मधुसूदन, मैं रणभूमि में भीष्म और द्रोण के विरुद्ध बाणों से कैसे लड़ूँगा? हे शत्रुनाशक, वे दोनों तो पूजा के योग्य हैं।
  words: |
    katham | how | कैसे
    bhīṣmam | Bhishma | भीष्म के
    aham | I | मैं
    saṅkhye | in battle | रणभूमि में
    droṇam | Drona | द्रोण के
    ca | and | और
    madhusūdana | O Madhusudana (Krishna) | हे मधुसूदन (कृष्ण)
    iṣubhiḥ | with arrows | बाणों से
    pratiyotsyāmi | shall fight against | विरुद्ध लड़ूँगा
    pūjā-arhau | both deserving reverence | दोनों पूजा के योग्य
    ari-sūdana | O slayer of enemies (Krishna) | हे शत्रुनाशक (कृष्ण)

- verse: 5
  speaker: Arjuna
  lines:
    - गुरूनहत्वा हि महानुभावान् श्रेयो भोक्तुं भैक्ष्यमपीह लोके
    - हत्वार्थकामांस्तु गुरूनिहैव भुञ्जीय भोगान्रुधिरप्रदिग्धान्
  en: >-
    It is better to live on alms in this world than to kill these noble teachers. If I killed my teachers, though they desire gain, the pleasures I enjoyed here would be smeared with blood.
  hi: >-
    इन महानुभाव गुरुजनों को न मारकर इस लोक में भिक्षा का अन्न खाना भी अधिक अच्छा है। गुरुजन भले ही अर्थ की कामना रखते हों, उन्हें मारकर तो मैं यहीं रक्त से सने भोग भोगूँगा।
  words: |
    gurūn | the teachers | गुरुजनों को
    ahatvā | without killing | न मारकर
    hi | indeed | निश्चय ही
    mahā-anubhāvān | noble | महानुभाव
    śreyaḥ | it is better | अधिक अच्छा है
    bhoktum | to eat | खाना
    bhaikṣyam | alms | भिक्षा का अन्न
    api | even | भी
    iha | here | इस
    loke | in the world | लोक में
    hatvā | having killed | मारकर
    artha-kāmān | who desire gain | अर्थ की कामना वाले
    tu | but | तो
    gurūn | the teachers | गुरुजनों को
    iha | here | यहाँ
    eva | right | ही
    bhuñjīya | I would enjoy | भोगूँगा
    bhogān | pleasures | भोगों को
    rudhira-pradigdhān | smeared with blood | रक्त से सने

- verse: 6
  speaker: Arjuna
  lines:
    - न चैतद्विद्मः कतरन्नो गरीयो यद्वा जयेम यदि वा नो जयेयुः
    - यानेव हत्वा न जिजीविषामस्तेऽवस्थिताः प्रमुखे धार्तराष्ट्राः
  en: >-
    Nor do we know which is better for us, that we should conquer them or that they should conquer us. The sons of Dhritarashtra stand facing us, and if we killed them we would not wish to live.
  hi: >-
    हम यह भी नहीं जानते कि हमारे लिए क्या अधिक अच्छा है: हम उन्हें जीतें या वे हमें जीतें। जिन्हें मारकर हम जीना भी नहीं चाहेंगे, वे ही धृतराष्ट्र के पुत्र सामने खड़े हैं।
  words: |
    na | not | नहीं
    ca | and | और
    etat | this | यह
    vidmaḥ | we know | हम जानते
    katarat | which of the two | दोनों में से क्या
    naḥ | for us | हमारे लिए
    garīyaḥ | is better | अधिक अच्छा है
    yat | that | कि
    vā | either | या तो
    jayema | we should conquer | हम जीतें
    yadi | if | यदि
    vā | or | अथवा
    naḥ | us | हमें
    jayeyuḥ | they should conquer | वे जीतें
    yān | whom | जिन्हें
    eva | the very ones | ही
    hatvā | after killing | मारकर
    na | not | नहीं
    jijīviṣāmaḥ | we wish to live | हम जीना चाहते
    te | they | वे
    avasthitāḥ | stand | खड़े हैं
    pramukhe | in front | सामने
    dhārtarāṣṭrāḥ | the sons of Dhritarashtra | धृतराष्ट्र के पुत्र

- verse: 7
  speaker: Arjuna
  lines:
    - कार्पण्यदोषोपहतस्वभावः पृच्छामि त्वां धर्मसम्मूढचेताः
    - यच्छ्रेयः स्यान्निश्चितं ब्रूहि तन्मे शिष्यस्तेऽहं शाधि मां त्वां प्रपन्नम्
  en: >-
    My nature is stricken by the fault of faint-heartedness, and my mind is confused about dharma. I ask you: tell me for certain what is best. I am your pupil. Teach me, for I have taken refuge in you.
  hi: >-
    दीनता के दोष ने मेरे स्वभाव को दबा लिया है और धर्म के विषय में मेरा चित्त भ्रमित है। मैं आपसे पूछता हूँ: जो कल्याणकारी हो, वह मुझे निश्चित रूप से बताइए। मैं आपका शिष्य हूँ, आपकी शरण में आया हूँ; मुझे शिक्षा दीजिए।
  words: |
    kārpaṇya-doṣa-upahata-svabhāvaḥ | my nature stricken by faint-heartedness | दीनता के दोष से दबे स्वभाव वाला
    pṛcchāmi | I ask | पूछता हूँ
    tvām | you | आपसे
    dharma-sammūḍha-cetāḥ | my mind confused about dharma | धर्म में भ्रमित चित्त वाला
    yat | what | जो
    śreyaḥ | best | कल्याणकारी
    syāt | would be | हो
    niścitam | for certain | निश्चित रूप से
    brūhi | tell | बताइए
    tat | that | वह
    me | to me | मुझे
    śiṣyaḥ | pupil | शिष्य
    te | your | आपका
    aham | I am | मैं हूँ
    śādhi | teach | शिक्षा दीजिए
    mām | me | मुझे
    tvām | in you | आपकी
    prapannam | who have taken refuge | शरण में आए हुए को

- verse: 8
  speaker: Arjuna
  lines:
    - न हि प्रपश्यामि ममापनुद्याद्यच्छोकमुच्छोषणमिन्द्रियाणाम्
    - अवाप्य भूमावसपत्नमृद्धं राज्यं सुराणामपि चाधिपत्यम्
  en: >-
    For I see nothing that could drive away this grief that withers my senses, even if I won a rich and unrivalled kingdom on earth, or lordship over the gods themselves.
  hi: >-
    क्योंकि पृथ्वी पर शत्रुरहित, समृद्ध राज्य और देवताओं का स्वामित्व पाकर भी मुझे ऐसा कुछ नहीं दिखता, जो इंद्रियों को सुखा देने वाले मेरे इस शोक को दूर कर सके।
  words: |
    na | not | नहीं
    hi | for | क्योंकि
    prapaśyāmi | I see | देखता हूँ
    mama | my | मेरे
    apanudyāt | could drive away | दूर कर सके
    yat | what | जो
    śokam | grief | शोक को
    ucchoṣaṇam | the withering | सुखा देने वाले
    indriyāṇām | of the senses | इंद्रियों के
    avāpya | having won | पाकर
    bhūmau | on earth | पृथ्वी पर
    asapatnam | unrivalled | शत्रुरहित
    ṛddham | rich | समृद्ध
    rājyam | a kingdom | राज्य
    surāṇām | over the gods | देवताओं का
    api | even | भी
    ca | and | और
    ādhipatyam | lordship | स्वामित्व

- verse: 9
  speaker: Sanjaya
  lines:
    - एवमुक्त्वा हृषीकेशं गुडाकेशः परन्तप
    - न योत्स्य इति गोविन्दमुक्त्वा तूष्णीं बभूव ह
  en: >-
    O scorcher of foes, when Gudakesha had spoken in this way to Hrishikesha, he told Govinda, “I will not fight,” and fell silent.
  hi: >-
    हे परंतप, हृषीकेश से ऐसा कहने के बाद गुडाकेश ने गोविंद से कहा, “मैं युद्ध नहीं करूँगा।” फिर वे चुप हो गए।
  words: |
    evam | in this way | ऐसा
    uktvā | having spoken | कहकर
    hṛṣīkeśam | to Hrishikesha (Krishna) | हृषीकेश (कृष्ण) से
    guḍākeśaḥ | Gudakesha (Arjuna) | गुडाकेश (अर्जुन)
    parantapa | O scorcher of foes (Dhritarashtra) | हे परंतप (धृतराष्ट्र)
    na | not | नहीं
    yotsye | I will fight | युद्ध करूँगा
    iti | thus | ऐसा
    govindam | to Govinda (Krishna) | गोविंद (कृष्ण) से
    uktvā | having said | कहकर
    tūṣṇīm | silent | चुप
    babhūva | became | हो गए
    ha | indeed | सचमुच

- verse: 10
  speaker: Sanjaya
  lines:
    - तमुवाच हृषीकेशः प्रहसन्निव भारत
    - सेनयोरुभयोर्मध्ये विषीदन्तमिदं वचः
  en: >-
    O Bharata, as Arjuna sorrowed between the two armies, Hrishikesha seemed to smile, and spoke these words to him.
  hi: >-
    हे भारत, दोनों सेनाओं के बीच विषाद करते हुए अर्जुन से हृषीकेश ने मानो मुस्कराते हुए यह वचन कहा।
  words: |
    tam | to him | उनसे
    uvāca | spoke | कहा
    hṛṣīkeśaḥ | Hrishikesha (Krishna) | हृषीकेश (कृष्ण) ने
    prahasan | smiling | मुस्कराते हुए
    iva | as if | मानो
    bhārata | O Bharata (Dhritarashtra) | हे भारत (धृतराष्ट्र)
    senayoḥ | of the armies | सेनाओं के
    ubhayoḥ | of both | दोनों
    madhye | in the middle | बीच में
    viṣīdantam | sorrowing | विषाद करते हुए
    idam | these | यह
    vacaḥ | words | वचन

- verse: 11
  speaker: Krishna
  lines:
    - अशोच्यानन्वशोचस्त्वं प्रज्ञावादांश्च भाषसे
    - गतासूनगतासूंश्च नानुशोचन्ति पण्डिताः
  en: >-
    You have grieved for those who need no grief, and yet you speak words of wisdom. The wise do not mourn for those whose life has gone, or for those whose life has not.
  hi: >-
    तुम उनके लिए शोक करते रहे हो जो शोक के योग्य नहीं हैं, और बातें प्रज्ञा की करते हो। ज्ञानी न उनके लिए शोक करते हैं जिनके प्राण चले गए, न उनके लिए जिनके प्राण नहीं गए।
  words: |
    aśocyān | for those needing no grief | शोक के अयोग्यों के लिए
    anvaśocaḥ | have grieved | शोक करते रहे हो
    tvam | you | तुम
    prajñā-vādān | words of wisdom | प्रज्ञा की बातें
    ca | and yet | और
    bhāṣase | you speak | कहते हो
    gata-asūn | for the dead | मृतकों के लिए
    agata-asūn | for the living | जीवितों के लिए
    ca | and | और
    na | not | नहीं
    anuśocanti | grieve | शोक करते
    paṇḍitāḥ | the wise | ज्ञानी

- verse: 12
  speaker: Krishna
  lines:
    - न त्वेवाहं जातु नासं न त्वं नेमे जनाधिपाः
    - न चैव न भविष्यामः सर्वे वयमतः परम्
  en: >-
    I have never been without existence, and neither have you or these kings. Nor will a day come when any of us is no more.
  hi: >-
    ऐसा कभी नहीं हुआ कि मैं नहीं था, तुम नहीं थे या ये राजा नहीं थे; और ऐसा भी नहीं है कि इसके बाद हम सब नहीं रहेंगे।
  words: |
    na | it is not that | ऐसा नहीं कि
    tu | but | तो
    eva | at all | ही
    aham | I | मैं
    jātu | ever | कभी
    na | not | नहीं
    āsam | existed | था
    na | nor | न
    tvam | you | तुम
    na | nor | न
    ime | these | ये
    jana-adhipāḥ | kings | राजा
    na | it is not that | ऐसा नहीं कि
    ca | and | और
    eva | at all | ही
    na | not | नहीं
    bhaviṣyāmaḥ | shall exist | रहेंगे
    sarve | all | सब
    vayam | we | हम
    ataḥ | from now | इसके
    param | onwards | बाद

- verse: 13
  speaker: Krishna
  lines:
    - देहिनोऽस्मिन्यथा देहे कौमारं यौवनं जरा
    - तथा देहान्तरप्राप्तिर्धीरस्तत्र न मुह्यति
  en: >-
    Just as the embodied one passes through childhood, youth and old age in this body, so it gains another body. This does not confuse one who is steady.
  hi: >-
    जैसे देहधारी इस शरीर में बचपन, जवानी और बुढ़ापा पाता है, वैसे ही वह दूसरा शरीर पाता है। धीर मनुष्य इस विषय में मोह में नहीं पड़ता।
  words: |
    dehinaḥ | for the embodied one | देहधारी के
    asmin | in this | इस
    yathā | just as | जैसे
    dehe | in the body | शरीर में
    kaumāram | childhood | बचपन
    yauvanam | youth | जवानी
    jarā | old age | बुढ़ापा
    tathā | so | वैसे ही
    deha-antara-prāptiḥ | the gaining of another body | दूसरे शरीर की प्राप्ति
    dhīraḥ | a steady person | धीर मनुष्य
    tatra | about this | उस विषय में
    na | not | नहीं
    muhyati | is bewildered | मोह में पड़ता

- verse: 14
  speaker: Krishna
  lines:
    - मात्रास्पर्शास्तु कौन्तेय शीतोष्णसुखदुःखदाः
    - आगमापायिनोऽनित्यास्तांस्तितिक्षस्व भारत
  en: >-
    The contacts of the senses with their objects, son of Kunti, bring cold and heat, pleasure and pain. They come and go and do not last. Bear them patiently, Bharata.
  hi: >-
    हे कुंतीपुत्र, विषयों से इंद्रियों के संपर्क सर्दी-गर्मी और सुख-दुःख देते हैं। वे आते-जाते रहते हैं और अनित्य हैं। हे भारत, उन्हें सहन करो।
  words: |
    mātrā-sparśāḥ | contacts with sense objects | विषयों से इंद्रियों के संपर्क
    tu | but | तो
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    śīta-uṣṇa-sukha-duḥkha-dāḥ | bringing cold, heat, pleasure and pain | सर्दी-गर्मी और सुख-दुःख देने वाले
    āgama-apāyinaḥ | coming and going | आने-जाने वाले
    anityāḥ | impermanent | अनित्य
    tān | them | उन्हें
    titikṣasva | bear patiently | सहन करो
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 15
  speaker: Krishna
  lines:
    - यं हि न व्यथयन्त्येते पुरुषं पुरुषर्षभ
    - समदुःखसुखं धीरं सोऽमृतत्वाय कल्पते
  en: >-
    O best of men, the steady person whom these do not trouble, who stays the same in pain and pleasure, is indeed fit for immortality.
  hi: >-
    क्योंकि हे पुरुषश्रेष्ठ, दुःख और सुख में समान रहने वाले जिस धीर मनुष्य को ये व्याकुल नहीं करते, वह अमरता के योग्य होता है।
  words: |
    yam | whom | जिस
    hi | for | क्योंकि
    na | not | नहीं
    vyathayanti | trouble | व्याकुल करते
    ete | these | ये
    puruṣam | the person | मनुष्य को
    puruṣa-ṛṣabha | O best of men (Arjuna) | हे पुरुषश्रेष्ठ (अर्जुन)
    sama-duḥkha-sukham | alike in pain and pleasure | दुःख-सुख में समान
    dhīram | steady | धीर
    saḥ | that person | वह
    amṛtatvāya | for immortality | अमरता के
    kalpate | is fit | योग्य होता है

- verse: 16
  speaker: Krishna
  lines:
    - नासतो विद्यते भावो नाभावो विद्यते सतः
    - उभयोरपि दृष्टोऽन्तस्त्वनयोस्तत्त्वदर्शिभिः
  en: >-
    There is no existence for what is unreal, and no end of existence for what is real. Those who see the truth have seen the final nature of both.
  hi: >-
    असत् का अस्तित्व नहीं होता और सत् का अभाव नहीं होता। तत्त्व को देखने वालों ने इन दोनों का ही अंतिम सत्य देखा है।
  words: |
    na | not | नहीं
    asataḥ | of the unreal | असत् का
    vidyate | there is | होता है
    bhāvaḥ | being | अस्तित्व
    na | not | नहीं
    abhāvaḥ | non-being | अभाव
    vidyate | there is | होता है
    sataḥ | of the real | सत् का
    ubhayoḥ | of both | दोनों का
    api | alike | ही
    dṛṣṭaḥ | has been seen | देखा गया है
    antaḥ | the final nature | अंतिम सत्य
    tu | indeed | तो
    anayoḥ | of these two | इन
    tattva-darśibhiḥ | by those who see truth | तत्त्व को देखने वालों द्वारा

- verse: 17
  speaker: Krishna
  lines:
    - अविनाशि तु तद्विद्धि येन सर्वमिदं ततम्
    - विनाशमव्ययस्यास्य न कश्चित्कर्तुमर्हति
  en: >-
    But know that what pervades all this cannot be destroyed. It is changeless, and no one has the power to bring it to an end.
  hi: >-
    पर यह जान लो कि जो इस सबमें व्याप्त है, वह अविनाशी है। उस अविकारी को नष्ट करना किसी के वश में नहीं है।
  words: |
    avināśi | indestructible | अविनाशी
    tu | but | तो
    tat | that | उसे
    viddhi | know | जानो
    yena | by which | जिससे
    sarvam | all | सब
    idam | this | यह
    tatam | is pervaded | व्याप्त है
    vināśam | the destruction | विनाश
    avyayasya | of the changeless | अविकारी का
    asya | of this | इस
    na | not | नहीं
    kaścit | anyone | कोई
    kartum | to bring about | करने में
    arhati | is able | समर्थ है

- verse: 18
  speaker: Krishna
  lines:
    - अन्तवन्त इमे देहा नित्यस्योक्ताः शरीरिणः
    - अनाशिनोऽप्रमेयस्य तस्माद्युध्यस्व भारत
  en: >-
    These bodies are said to have an end, but the embodied one to whom they belong is eternal, indestructible and beyond measure. Therefore fight, Bharata.
  hi: >-
    नित्य, अविनाशी और अप्रमेय देही के ये शरीर नाशवान कहे गए हैं। इसलिए हे भारत, युद्ध करो।
  words: |
    antavantaḥ | having an end | नाशवान
    ime | these | ये
    dehāḥ | bodies | शरीर
    nityasya | of the eternal | नित्य
    uktāḥ | are said to be | कहे गए हैं
    śarīriṇaḥ | of the embodied one | देही के
    anāśinaḥ | of the indestructible | अविनाशी
    aprameyasya | of the immeasurable | माप से परे
    tasmāt | therefore | इसलिए
    yudhyasva | fight | युद्ध करो
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 19
  speaker: Krishna
  lines:
    - य एनं वेत्ति हन्तारं यश्चैनं मन्यते हतम्
    - उभौ तौ न विजानीतो नायं हन्ति न हन्यते
  en: >-
    One takes this Self to be a killer, and another thinks it is killed. Neither of them understands. It does not kill, nor is it killed.
  hi: >-
    जो इस आत्मा को मारने वाली समझता है और जो इसे मारी गई मानता है, वे दोनों ही नहीं जानते। यह न मारती है, न मारी जाती है।
  words: |
    yaḥ | who | जो
    enam | this Self | इस आत्मा को
    vetti | takes to be | समझता है
    hantāram | a killer | मारने वाली
    yaḥ | who | जो
    ca | and | और
    enam | it | इसे
    manyate | thinks | मानता है
    hatam | killed | मारी गई
    ubhau | both | दोनों
    tau | they | वे
    na | not | नहीं
    vijānītaḥ | understand | जानते
    na | not | न
    ayam | it | यह
    hanti | kills | मारती है
    na | nor | न
    hanyate | is killed | मारी जाती है

- verse: 20
  speaker: Krishna
  lines:
    - न जायते म्रियते वा कदाचिन्नायं भूत्वा भविता वा न भूयः
    - अजो नित्यः शाश्वतोऽयं पुराणो न हन्यते हन्यमाने शरीरे
  en: >-
    The Self is never born and never dies. It is not something that exists once and then is no more. It has no birth; it is eternal, everlasting and ancient. The body may be killed, but the Self is not.
  hi: >-
    यह आत्मा न कभी जन्म लेती है, न मरती है; ऐसा भी नहीं कि यह होकर फिर न रहे। यह जन्मरहित है, नित्य है, शाश्वत और पुरातन है। शरीर मारा जाता है, तब भी यह नहीं मारी जाती।
  words: |
    na | not | न
    jāyate | is born | जन्म लेती है
    mriyate | dies | मरती है
    vā | or | या
    kadācit | at any time | कभी
    na | it is not that | ऐसा नहीं कि
    ayam | this Self | यह आत्मा
    bhūtvā | having been | होकर
    bhavitā | will be | रहेगी
    vā | or | अथवा
    na | not | नहीं
    bhūyaḥ | any more | फिर
    ajaḥ | unborn | अजन्मा
    nityaḥ | eternal | नित्य
    śāśvataḥ | everlasting | शाश्वत
    ayam | it | यह
    purāṇaḥ | ancient | पुरातन
    na | not | नहीं
    hanyate | is killed | मारी जाती
    hanyamāne | when it is killed | मारे जाने पर
    śarīre | the body | शरीर के

- verse: 21
  speaker: Krishna
  lines:
    - वेदाविनाशिनं नित्यं य एनमजमव्ययम्
    - कथं स पुरुषः पार्थ कं घातयति हन्ति कम्
  en: >-
    When a person knows the Self to be indestructible, eternal, unborn and changeless, Partha, how could that person kill anyone, or have anyone killed?
  hi: >-
    हे पार्थ, जो इस आत्मा को अविनाशी, नित्य, अजन्मा और अविकारी जानता है, वह मनुष्य कैसे किसी को मरवा सकता है और कैसे किसी को मार सकता है?
  words: |
    veda | knows | जानता है
    avināśinam | as indestructible | अविनाशी
    nityam | eternal | नित्य
    yaḥ | who | जो
    enam | it | इसे
    ajam | unborn | अजन्मा
    avyayam | changeless | अविकारी
    katham | how | कैसे
    saḥ | that | वह
    puruṣaḥ | person | मनुष्य
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    kam | whom | किसे
    ghātayati | causes to be killed | मरवाता है
    hanti | kills | मारता है
    kam | whom | किसे

- verse: 22
  speaker: Krishna
  lines:
    - वासांसि जीर्णानि यथा विहाय नवानि गृह्णाति नरोऽपराणि
    - तथा शरीराणि विहाय जीर्णान्यन्यानि संयाति नवानि देही
  en: >-
    Just as a person lays aside worn-out clothes and takes others that are new, so the embodied one lays aside worn-out bodies and passes into others that are new.
  hi: >-
    वस्त्र पुराने पड़ जाने पर मनुष्य उन्हें उतारकर दूसरे नए वस्त्र पहन लेता है। उसी तरह देही जीर्ण हुए शरीरों को छोड़ देता है और दूसरे नए शरीर पा लेता है।
  words: |
    vāsāṃsi | clothes | वस्त्रों को
    jīrṇāni | worn-out | पुराने
    yathā | just as | जैसे
    vihāya | having laid aside | छोड़कर
    navāni | new ones | नए
    gṛhṇāti | takes | धारण करता है
    naraḥ | a person | मनुष्य
    aparāṇi | other | दूसरे
    tathā | so | वैसे ही
    śarīrāṇi | bodies | शरीरों को
    vihāya | having laid aside | छोड़कर
    jīrṇāni | worn-out | पुराने
    anyāni | other | दूसरे
    saṃyāti | passes into | प्राप्त करता है
    navāni | new ones | नए शरीरों को
    dehī | the embodied one | देही

- verse: 23
  speaker: Krishna
  lines:
    - नैनं छिन्दन्ति शस्त्राणि नैनं दहति पावकः
    - न चैनं क्लेदयन्त्यापो न शोषयति मारुतः
  en: >-
    Weapons do not cut the Self, and fire does not burn it. Water does not wet it, and wind does not dry it.
  hi: >-
    इस आत्मा को शस्त्र नहीं काटते, इसे आग नहीं जलाती, इसे जल नहीं भिगोता और वायु नहीं सुखाती।
  words: |
    na | not | नहीं
    enam | it (the Self) | इसे (आत्मा को)
    chindanti | cut | काटते
    śastrāṇi | weapons | शस्त्र
    na | not | नहीं
    enam | it | इसे
    dahati | burns | जलाती
    pāvakaḥ | fire | आग
    na | not | नहीं
    ca | and | और
    enam | it | इसे
    kledayanti | wet | भिगोता
    āpaḥ | the waters | जल
    na | not | नहीं
    śoṣayati | dries | सुखाती
    mārutaḥ | the wind | वायु

- verse: 24
  speaker: Krishna
  lines:
    - अच्छेद्योऽयमदाह्योऽयमक्लेद्योऽशोष्य एव च
    - नित्यः सर्वगतः स्थाणुरचलोऽयं सनातनः
  en: >-
    The Self cannot be cut, it cannot be burnt, it cannot be wetted or dried. It is eternal, present everywhere, stable, unmoving and everlasting.
  hi: >-
    यह आत्मा न काटी जा सकती है, न जलाई जा सकती है, न भिगोई और न सुखाई ही जा सकती है। यह नित्य, सर्वव्यापी, स्थिर, अचल और सनातन है।
  words: |
    acchedyaḥ | cannot be cut | काटी नहीं जा सकती
    ayam | this Self | यह आत्मा
    adāhyaḥ | cannot be burnt | जलाई नहीं जा सकती
    ayam | it | यह
    akledyaḥ | cannot be wetted | भिगोई नहीं जा सकती
    aśoṣyaḥ | cannot be dried | सुखाई नहीं जा सकती
    eva | indeed | ही
    ca | and | और
    nityaḥ | eternal | नित्य
    sarva-gataḥ | present everywhere | सर्वव्यापी
    sthāṇuḥ | stable | स्थिर
    acalaḥ | unmoving | अचल
    ayam | it | यह
    sanātanaḥ | everlasting | सनातन

- verse: 25
  speaker: Krishna
  lines:
    - अव्यक्तोऽयमचिन्त्योऽयमविकार्योऽयमुच्यते
    - तस्मादेवं विदित्वैनं नानुशोचितुमर्हसि
  en: >-
    The Self is called unmanifest, beyond thought and beyond change. So, knowing it to be like this, you should not grieve.
  hi: >-
    यह आत्मा अव्यक्त, अचिंत्य और विकाररहित कही जाती है। इसलिए इसे ऐसा जानकर तुम्हें शोक नहीं करना चाहिए।
  words: |
    avyaktaḥ | unmanifest | अव्यक्त
    ayam | this Self | यह आत्मा
    acintyaḥ | beyond thought | चिंतन से परे
    ayam | it | यह
    avikāryaḥ | beyond change | विकाररहित
    ayam | it | यह
    ucyate | is called | कही जाती है
    tasmāt | therefore | इसलिए
    evam | as such | ऐसा
    viditvā | having known | जानकर
    enam | it | इसे
    na | not | नहीं
    anuśocitum | to grieve | शोक करना
    arhasi | you ought | तुम्हें चाहिए

- verse: 26
  speaker: Krishna
  lines:
    - अथ चैनं नित्यजातं नित्यं वा मन्यसे मृतम्
    - तथापि त्वं महाबाहो नैवं शोचितुमर्हसि
  en: >-
    And if you think the Self is constantly born and constantly dies, even then, mighty-armed one, you should not grieve like this.
  hi: >-
    और यदि तुम इस आत्मा को सदा जन्म लेने वाली या सदा मरने वाली मानते हो, तो भी हे महाबाहु, तुम्हें इस प्रकार शोक नहीं करना चाहिए।
  words: |
    atha | if | यदि
    ca | and | और
    enam | it | इसे
    nitya-jātam | constantly born | सदा जन्म लेने वाली
    nityam | constantly | सदा
    vā | or | या
    manyase | you think | मानते हो
    mṛtam | dying | मरने वाली
    tathā | then | तो
    api | even | भी
    tvam | you | तुम्हें
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    na | not | नहीं
    evam | like this | इस प्रकार
    śocitum | to grieve | शोक करना
    arhasi | ought | चाहिए

- verse: 27
  speaker: Krishna
  lines:
    - जातस्य हि ध्रुवो मृत्युर्ध्रुवं जन्म मृतस्य च
    - तस्मादपरिहार्येऽर्थे न त्वं शोचितुमर्हसि
  en: >-
    For death is certain for one who is born, and birth is certain for one who has died. So you should not grieve over what cannot be avoided.
  hi: >-
    क्योंकि जो जन्मा है उसकी मृत्यु निश्चित है, और जो मरा है उसका जन्म निश्चित है। इसलिए जो बात टाली नहीं जा सकती, उस पर तुम्हें शोक नहीं करना चाहिए।
  words: |
    jātasya | for one who is born | जन्मे हुए की
    hi | for | क्योंकि
    dhruvaḥ | is certain | निश्चित है
    mṛtyuḥ | death | मृत्यु
    dhruvam | is certain | निश्चित है
    janma | birth | जन्म
    mṛtasya | for one who has died | मरे हुए का
    ca | and | और
    tasmāt | therefore | इसलिए
    aparihārye | unavoidable | न टलने वाली
    arthe | over a matter | बात पर
    na | not | नहीं
    tvam | you | तुम्हें
    śocitum | to grieve | शोक करना
    arhasi | ought | चाहिए

- verse: 28
  speaker: Krishna
  lines:
    - अव्यक्तादीनि भूतानि व्यक्तमध्यानि भारत
    - अव्यक्तनिधनान्येव तत्र का परिदेवना
  en: >-
    Beings are unmanifest at their beginning, manifest in between, Bharata, and unmanifest again at their end. What is there to lament in this?
  hi: >-
    हे भारत, प्राणी आरंभ में अव्यक्त होते हैं, बीच में व्यक्त होते हैं और अंत में फिर अव्यक्त ही हो जाते हैं। इसमें विलाप कैसा?
  words: |
    avyakta-ādīni | unmanifest at the beginning | आरंभ में अव्यक्त
    bhūtāni | beings | प्राणी
    vyakta-madhyāni | manifest in between | बीच में व्यक्त
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    avyakta-nidhanāni | unmanifest at the end | अंत में अव्यक्त
    eva | indeed | ही
    tatra | in this | इसमें
    kā | what | कैसा
    paridevanā | lament | विलाप

- verse: 29
  speaker: Krishna
  lines:
    - आश्चर्यवत्पश्यति कश्चिदेनमाश्चर्यवद्वदति तथैव चान्यः
    - आश्चर्यवच्चैनमन्यः शृणोति श्रुत्वाप्येनं वेद न चैव कश्चित्
  en: >-
    One person sees the Self as a wonder; another likewise speaks of it as a wonder; another hears of it as a wonder. Yet even after hearing of it, no one really knows it.
  hi: >-
    कोई इस आत्मा को आश्चर्य की तरह देखता है, वैसे ही दूसरा आश्चर्य की तरह इसका वर्णन करता है, और कोई दूसरा इसे आश्चर्य की तरह सुनता है। पर सुनकर भी कोई इसे जान नहीं पाता।
  words: |
    āścaryavat | as a wonder | आश्चर्य की तरह
    paśyati | sees | देखता है
    kaścit | someone | कोई
    enam | it (the Self) | इसे (आत्मा को)
    āścaryavat | as a wonder | आश्चर्य की तरह
    vadati | speaks | वर्णन करता है
    tathā | likewise | वैसे
    eva | just so | ही
    ca | and | और
    anyaḥ | another | दूसरा
    āścaryavat | as a wonder | आश्चर्य की तरह
    ca | and | और
    enam | of it | इसे
    anyaḥ | another | कोई दूसरा
    śṛṇoti | hears | सुनता है
    śrutvā | having heard | सुनकर
    api | even | भी
    enam | it | इसे
    veda | knows | जानता
    na | not | नहीं
    ca | and yet | और
    eva | really | ही
    kaścit | anyone | कोई

- verse: 30
  speaker: Krishna
  lines:
    - देही नित्यमवध्योऽयं देहे सर्वस्य भारत
    - तस्मात्सर्वाणि भूतानि न त्वं शोचितुमर्हसि
  en: >-
    This embodied one, in the body of everyone, can never be killed, Bharata. So you should not grieve for any being.
  hi: >-
    हे भारत, सबके शरीर में रहने वाला यह देही कभी मारा नहीं जा सकता। इसलिए तुम्हें किसी भी प्राणी के लिए शोक नहीं करना चाहिए।
  words: |
    dehī | the embodied one | देही
    nityam | for ever | सदा
    avadhyaḥ | cannot be killed | अवध्य है
    ayam | this | यह
    dehe | in the body | शरीर में
    sarvasya | of everyone | सबके
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    tasmāt | therefore | इसलिए
    sarvāṇi | for all | सब
    bhūtāni | for beings | प्राणियों के लिए
    na | not | नहीं
    tvam | you | तुम्हें
    śocitum | to grieve | शोक करना
    arhasi | ought | चाहिए

- verse: 31
  speaker: Krishna
  lines:
    - स्वधर्ममपि चावेक्ष्य न विकम्पितुमर्हसि
    - धर्म्याद्धि युद्धाच्छ्रेयोऽन्यत्क्षत्रियस्य न विद्यते
  en: >-
    Considering your own dharma too, you should not waver; for a warrior has no greater good than a battle that accords with dharma.
  hi: >-
    अपने धर्म को देखते हुए भी तुम्हें विचलित नहीं होना चाहिए, क्योंकि क्षत्रिय के लिए धर्मसम्मत युद्ध से बढ़कर कल्याणकारी और कुछ नहीं है।
  words: |
    sva-dharmam | your own dharma | अपने धर्म को
    api | too | भी
    ca | and | और
    avekṣya | considering | देखकर
    na | not | नहीं
    vikampitum | to waver | विचलित होना
    arhasi | you ought | तुम्हें चाहिए
    dharmyāt | according with dharma | धर्मसम्मत
    hi | for | क्योंकि
    yuddhāt | than a battle | युद्ध से
    śreyaḥ | better | अधिक कल्याणकारी
    anyat | anything else | और कुछ
    kṣatriyasya | for a warrior | क्षत्रिय के लिए
    na | not | नहीं
    vidyate | there is | है

- verse: 32
  speaker: Krishna
  lines:
    - यदृच्छया चोपपन्नं स्वर्गद्वारमपावृतम्
    - सुखिनः क्षत्रियाः पार्थ लभन्ते युद्धमीदृशम्
  en: >-
    This battle has come of its own accord, a door to heaven standing open. Warriors who meet with one like it are fortunate, Partha.
  hi: >-
    हे पार्थ, यह युद्ध अपने आप सामने आया है और स्वर्ग का खुला द्वार है। ऐसा युद्ध भाग्यशाली क्षत्रिय ही पाते हैं।
  words: |
    yadṛcchayā | unsought | अपने आप
    ca | and | और
    upapannam | arrived | आया हुआ
    svarga-dvāram | a door to heaven | स्वर्ग का द्वार
    apāvṛtam | open | खुला हुआ
    sukhinaḥ | happy | भाग्यशाली
    kṣatriyāḥ | warriors | क्षत्रिय
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    labhante | meet with | पाते हैं
    yuddham | a battle | युद्ध
    īdṛśam | such | ऐसा

- verse: 33
  speaker: Krishna
  lines:
    - अथ चेत्त्वमिमं धर्म्यं सङ्ग्रामं न करिष्यसि
    - ततः स्वधर्मं कीर्तिं च हित्वा पापमवाप्स्यसि
  en: >-
    But if you will not fight this battle, which accords with dharma, you will forsake your own dharma and your honour, and incur sin.
  hi: >-
    पर यदि तुम यह धर्मसम्मत युद्ध नहीं करोगे, तो अपना धर्म और कीर्ति खोकर पाप के भागी बनोगे।
  words: |
    atha | but | पर
    cet | if | यदि
    tvam | you | तुम
    imam | this | यह
    dharmyam | according with dharma | धर्मसम्मत
    saṅgrāmam | battle | युद्ध
    na | not | नहीं
    kariṣyasi | will wage | करोगे
    tataḥ | then | तो
    sva-dharmam | your own dharma | अपने धर्म को
    kīrtim | honour | कीर्ति को
    ca | and | और
    hitvā | having forsaken | खोकर
    pāpam | sin | पाप
    avāpsyasi | you will incur | पाओगे

- verse: 34
  speaker: Krishna
  lines:
    - अकीर्तिं चापि भूतानि कथयिष्यन्ति तेऽव्ययाम्
    - सम्भावितस्य चाकीर्तिर्मरणादतिरिच्यते
  en: >-
    People will also tell of your disgrace for ever; and for one who has been honoured, disgrace is worse than death.
  hi: >-
    लोग तुम्हारे कभी न मिटने वाले अपयश की चर्चा भी करेंगे, और सम्मानित व्यक्ति के लिए अपयश मृत्यु से भी बढ़कर होता है।
  words: |
    akīrtim | disgrace | अपयश को
    ca | and | और
    api | also | भी
    bhūtāni | people | लोग
    kathayiṣyanti | will tell of | कहेंगे
    te | your | तुम्हारे
    avyayām | undying | कभी न मिटने वाले
    sambhāvitasya | for one who is honoured | सम्मानित व्यक्ति के लिए
    ca | and | और
    akīrtiḥ | disgrace | अपयश
    maraṇāt | than death | मृत्यु से
    atiricyate | is worse | बढ़कर होता है

- verse: 35
  speaker: Krishna
  lines:
    - भयाद्रणादुपरतं मंस्यन्ते त्वां महारथाः
    - येषां च त्वं बहुमतो भूत्वा यास्यसि लाघवम्
  en: >-
    The great chariot warriors will think you left the battle out of fear, and you will become small in the eyes of those who held you in high esteem.
  hi: >-
    महारथी मानेंगे कि तुम भय के कारण युद्ध से हट गए, और जिनकी दृष्टि में तुम बहुत सम्मानित रहे हो, उन्हीं की दृष्टि में छोटे हो जाओगे।
  words: |
    bhayāt | out of fear | भय के कारण
    raṇāt | from the battle | युद्ध से
    uparatam | withdrawn | हटा हुआ
    maṃsyante | will think | मानेंगे
    tvām | you | तुम्हें
    mahā-rathāḥ | the great chariot warriors | महारथी
    yeṣām | in whose eyes | जिनकी दृष्टि में
    ca | and | और
    tvam | you | तुम
    bahu-mataḥ | highly esteemed | बहुत सम्मानित
    bhūtvā | having been | होकर
    yāsyasi | will come | प्राप्त होगे
    lāghavam | to insignificance | तुच्छता को

- verse: 36
  speaker: Krishna
  lines:
    - अवाच्यवादांश्च बहून्वदिष्यन्ति तवाहिताः
    - निन्दन्तस्तव सामर्थ्यं ततो दुःखतरं नु किम्
  en: >-
    Your enemies will say many things that should not be said, scorning your strength. What could be more painful than that?
  hi: >-
    तुम्हारे शत्रु तुम्हारे सामर्थ्य की निंदा करते हुए बहुत सी न कहने योग्य बातें कहेंगे। भला उससे अधिक दुःख की बात क्या होगी?
  words: |
    avācya-vādān | words unfit to be spoken | न कहने योग्य बातें
    ca | and | और
    bahūn | many | बहुत सी
    vadiṣyanti | will say | कहेंगे
    tava | your | तुम्हारे
    ahitāḥ | enemies | शत्रु
    nindantaḥ | scorning | निंदा करते हुए
    tava | your | तुम्हारे
    sāmarthyam | strength | सामर्थ्य की
    tataḥ | than that | उससे
    duḥkhataram | more painful | अधिक दुःखदायी
    nu | indeed | भला
    kim | what | क्या

- verse: 37
  speaker: Krishna
  lines:
    - हतो वा प्राप्स्यसि स्वर्गं जित्वा वा भोक्ष्यसे महीम्
    - तस्मादुत्तिष्ठ कौन्तेय युद्धाय कृतनिश्चयः
  en: >-
    If you are killed, you will reach heaven; if you win, you will enjoy the earth. So stand up, son of Kunti, resolved to fight.
  hi: >-
    या तो मारे जाकर तुम स्वर्ग पाओगे, या जीतकर पृथ्वी को भोगोगे। इसलिए हे कुंतीपुत्र, युद्ध का निश्चय करके उठो।
  words: |
    hataḥ | if killed | मारे जाने पर
    vā | either | या तो
    prāpsyasi | you will reach | पाओगे
    svargam | heaven | स्वर्ग
    jitvā | having won | जीतकर
    vā | or | या
    bhokṣyase | you will enjoy | भोगोगे
    mahīm | the earth | पृथ्वी को
    tasmāt | therefore | इसलिए
    uttiṣṭha | stand up | उठो
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    yuddhāya | for battle | युद्ध के लिए
    kṛta-niścayaḥ | resolved | निश्चय करके

- verse: 38
  speaker: Krishna
  lines:
    - सुखदुःखे समे कृत्वा लाभालाभौ जयाजयौ
    - ततो युद्धाय युज्यस्व नैवं पापमवाप्स्यसि
  en: >-
    Treat pleasure and pain, gain and loss, victory and defeat as the same, and then make ready for battle. In this way you will incur no sin.
  hi: >-
    सुख-दुःख, लाभ-हानि और जय-पराजय को समान मानकर फिर युद्ध के लिए तैयार हो जाओ। इस प्रकार तुम्हें पाप नहीं लगेगा।
  words: |
    sukha-duḥkhe | pleasure and pain | सुख और दुःख को
    same | the same | समान
    kṛtvā | treating as | मानकर
    lābha-alābhau | gain and loss | लाभ और हानि को
    jaya-ajayau | victory and defeat | जय और पराजय को
    tataḥ | then | फिर
    yuddhāya | for battle | युद्ध के लिए
    yujyasva | make ready | तैयार हो जाओ
    na | not | नहीं
    evam | in this way | इस प्रकार
    pāpam | sin | पाप
    avāpsyasi | you will incur | पाओगे

- verse: 39
  speaker: Krishna
  lines:
    - एषा तेऽभिहिता साङ्ख्ये बुद्धिर्योगे त्विमां शृणु
    - बुद्ध्या युक्तो यया पार्थ कर्मबन्धं प्रहास्यसि
  en: >-
    This understanding has been given to you according to Sankhya. Now hear it according to yoga. Joined with this understanding, Partha, you will cast off the bondage of action.
  hi: >-
    यह बुद्धि तुम्हें सांख्य की दृष्टि से बताई गई; अब इसे योग की दृष्टि से सुनो। हे पार्थ, इस बुद्धि से युक्त होकर तुम कर्म के बंधन को त्याग दोगे।
  words: |
    eṣā | this | यह
    te | to you | तुम्हें
    abhihitā | has been told | बताई गई
    sāṅkhye | according to Sankhya | सांख्य के विषय में
    buddhiḥ | understanding | बुद्धि
    yoge | according to yoga | योग के विषय में
    tu | now | अब
    imām | it | इसे
    śṛṇu | hear | सुनो
    buddhyā | with understanding | बुद्धि से
    yuktaḥ | joined | युक्त होकर
    yayā | with which | जिस
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    karma-bandham | the bondage of action | कर्म के बंधन को
    prahāsyasi | you will cast off | त्याग दोगे

- verse: 40
  speaker: Krishna
  lines:
    - नेहाभिक्रमनाशोऽस्ति प्रत्यवायो न विद्यते
    - स्वल्पमप्यस्य धर्मस्य त्रायते महतो भयात्
  en: >-
    On this path no effort begun is lost, and no harm comes of it. Even a very little of this dharma saves one from great fear.
  hi: >-
    इसमें आरंभ किया हुआ प्रयास नष्ट नहीं होता और कोई उलटा फल भी नहीं होता। इस धर्म का थोड़ा-सा आचरण भी बड़े भय से बचा लेता है।
  words: |
    na | not | नहीं
    iha | on this path | इसमें
    abhikrama-nāśaḥ | loss of effort begun | आरंभ किए प्रयास का नाश
    asti | there is | है
    pratyavāyaḥ | an adverse result | उलटा फल
    na | not | नहीं
    vidyate | there is | होता
    svalpam | a very little | थोड़ा-सा
    api | even | भी
    asya | of this | इस
    dharmasya | of dharma | धर्म का
    trāyate | saves | बचा लेता है
    mahataḥ | from great | बड़े
    bhayāt | from fear | भय से

- verse: 41
  speaker: Krishna
  lines:
    - व्यवसायात्मिका बुद्धिरेकेह कुरुनन्दन
    - बहुशाखा ह्यनन्ताश्च बुद्धयोऽव्यवसायिनाम्
  en: >-
    On this path, joy of the Kurus, the resolute understanding is single; but the thoughts of the irresolute have many branches and no end.
  hi: >-
    हे कुरुनंदन, इस मार्ग में निश्चय वाली बुद्धि एक ही होती है, पर निश्चयहीन लोगों की बुद्धियाँ अनेक शाखाओं वाली और अनंत होती हैं।
  words: |
    vyavasāya-ātmikā | resolute | निश्चय वाली
    buddhiḥ | understanding | बुद्धि
    ekā | is single | एक है
    iha | on this path | इस मार्ग में
    kuru-nandana | O joy of Kurus (Arjuna) | हे कुरुनंदन (अर्जुन)
    bahu-śākhāḥ | many-branched | अनेक शाखाओं वाली
    hi | indeed | निश्चय ही
    anantāḥ | endless | अनंत
    ca | and | और
    buddhayaḥ | the thoughts | बुद्धियाँ
    avyavasāyinām | of the irresolute | निश्चयहीन लोगों की

- verse: 42
  speaker: Krishna
  lines:
    - यामिमां पुष्पितां वाचं प्रवदन्त्यविपश्चितः
    - वेदवादरताः पार्थ नान्यदस्तीति वादिनः
  en: >-
    The undiscerning utter this flowery speech, Partha, delighting in the words of the Vedas and declaring, “There is nothing else.”
  hi: >-
    हे पार्थ, वेद के वचनों में ही रमे रहने वाले और “इसके सिवा कुछ नहीं है” कहने वाले अविवेकी लोग यह लुभावनी वाणी बोलते हैं।
  words: |
    yām | which | जिस
    imām | this | इस
    puṣpitām | flowery | लुभावनी
    vācam | speech | वाणी को
    pravadanti | utter | बोलते हैं
    avipaścitaḥ | the undiscerning | अविवेकी लोग
    veda-vāda-ratāḥ | delighting in the Vedas’ words | वेद के वचनों में रमे
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    na | not | नहीं
    anyat | anything else | और कुछ
    asti | there is | है
    iti | thus | ऐसा
    vādinaḥ | declaring | कहने वाले

- verse: 43
  speaker: Krishna
  lines:
    - कामात्मानः स्वर्गपरा जन्मकर्मफलप्रदाम्
    - क्रियाविशेषबहुलां भोगैश्वर्यगतिं प्रति
  en: >-
    They are full of desire and intent on heaven. Their speech yields rebirth as the fruit of action, and abounds in special rites for gaining enjoyment and power.
  hi: >-
    वे कामनाओं से भरे हैं और स्वर्ग को ही परम मानते हैं। उनकी वाणी कर्म के फल के रूप में जन्म देने वाली है, और भोग तथा ऐश्वर्य पाने के लिए तरह-तरह के अनुष्ठानों से भरी है।
  words: |
    kāma-ātmānaḥ | full of desire | कामनाओं से भरे
    svarga-parāḥ | intent on heaven | स्वर्ग को परम मानने वाले
    janma-karma-phala-pradām | yielding rebirth as action’s fruit | जन्मरूपी कर्मफल देने वाली
    kriyā-viśeṣa-bahulām | abounding in special rites | विविध अनुष्ठानों से भरी
    bhoga-aiśvarya-gatim | gaining enjoyment and power | भोग-ऐश्वर्य की प्राप्ति
    prati | aimed at | के लिए

- verse: 44
  speaker: Krishna
  lines:
    - भोगैश्वर्यप्रसक्तानां तयापहृतचेतसाम्
    - व्यवसायात्मिका बुद्धिः समाधौ न विधीयते
  en: >-
    In those who cling to enjoyment and power, whose minds are carried away by that speech, no resolute understanding becomes settled in meditation.
  hi: >-
    जो भोग और ऐश्वर्य में आसक्त हैं और जिनका चित्त उस वाणी ने हर लिया है, उनमें निश्चय वाली बुद्धि समाधि में स्थिर नहीं होती।
  words: |
    bhoga-aiśvarya-prasaktānām | of those clinging to enjoyment and power | भोग-ऐश्वर्य में आसक्त लोगों की
    tayā | by that speech | उस वाणी से
    apahṛta-cetasām | whose minds are carried away | हरे गए चित्त वालों की
    vyavasāya-ātmikā | resolute | निश्चय वाली
    buddhiḥ | understanding | बुद्धि
    samādhau | in meditation | समाधि में
    na | not | नहीं
    vidhīyate | becomes settled | स्थिर होती

- verse: 45
  speaker: Krishna
  lines:
    - त्रैगुण्यविषया वेदा निस्त्रैगुण्यो भवार्जुन
    - निर्द्वन्द्वो नित्यसत्त्वस्थो निर्योगक्षेम आत्मवान्
  en: >-
    The Vedas deal with the three gunas. Be free of the three gunas, Arjuna: free of the pairs of opposites, always grounded in sattva, unconcerned with getting and keeping, and self-possessed.
  hi: >-
    वेदों का विषय तीन गुण हैं। हे अर्जुन, तुम तीनों गुणों से परे हो जाओ; द्वंद्वों से मुक्त, सदा सत्त्व में स्थित, पाने और सँभालने की चिंता से रहित और आत्मवान बनो।
  words: |
    traiguṇya-viṣayāḥ | dealing with the three gunas | तीन गुणों के विषय वाले
    vedāḥ | the Vedas | वेद
    nistraiguṇyaḥ | free of the three gunas | तीनों गुणों से परे
    bhava | be | हो जाओ
    arjuna | O Arjuna | हे अर्जुन
    nirdvandvaḥ | free of the opposites | द्वंद्वों से मुक्त
    nitya-sattva-sthaḥ | always grounded in sattva | सदा सत्त्व में स्थित
    niryoga-kṣemaḥ | unconcerned with getting and keeping | पाने-सँभालने की चिंता से रहित
    ātmavān | self-possessed | स्वयं में स्थित

- verse: 46
  speaker: Krishna
  lines:
    - यावानर्थ उदपाने सर्वतः सम्प्लुतोदके
    - तावान्सर्वेषु वेदेषु ब्राह्मणस्य विजानतः
  en: >-
    For a brahmin who truly knows, all the Vedas are of as much use as a well when there is floodwater on every side.
  hi: >-
    सब ओर जल ही जल भरा होने पर कुएँ का जितना प्रयोजन रहता है, ज्ञानी ब्राह्मण के लिए सब वेदों का उतना ही प्रयोजन रहता है।
  words: |
    yāvān | as much | जितना
    arthaḥ | use | प्रयोजन
    udapāne | in a well | कुएँ में
    sarvataḥ | on every side | सब ओर
    sampluta-udake | when water is flooding | जल भरा होने पर
    tāvān | so much | उतना
    sarveṣu | in all | सब
    vedeṣu | in the Vedas | वेदों में
    brāhmaṇasya | for a brahmin | ब्राह्मण का
    vijānataḥ | who truly knows | ज्ञानी

- verse: 47
  speaker: Krishna
  lines:
    - कर्मण्येवाधिकारस्ते मा फलेषु कदाचन
    - मा कर्मफलहेतुर्भूर्मा ते सङ्गोऽस्त्वकर्मणि
  en: >-
    Your claim is to action alone, never to its fruits. Do not let the fruit of action be your motive, and do not be attached to inaction.
  hi: >-
    तुम्हारा अधिकार केवल कर्म में है, उसके फलों में कभी नहीं। कर्म के फल को अपना उद्देश्य मत बनाओ, और अकर्म में भी तुम्हारी आसक्ति न हो।
  words: |
    karmaṇi | in action | कर्म में
    eva | alone | ही
    adhikāraḥ | claim | अधिकार
    te | your | तुम्हारा
    mā | not | नहीं
    phaleṣu | in the fruits | फलों में
    kadācana | ever | कभी
    mā | do not | मत
    karma-phala-hetuḥ | motivated by action’s fruit | कर्मफल से प्रेरित
    bhūḥ | be | बनो
    mā | not | न
    te | your | तुम्हारी
    saṅgaḥ | attachment | आसक्ति
    astu | let there be | हो
    akarmaṇi | to inaction | अकर्म में

- verse: 48
  speaker: Krishna
  lines:
    - योगस्थः कुरु कर्माणि सङ्गं त्यक्त्वा धनञ्जय
    - सिद्ध्यसिद्ध्योः समो भूत्वा समत्वं योग उच्यते
  en: >-
    Do your actions grounded in yoga, Dhananjaya, letting go of attachment and remaining the same in success and failure. It is this evenness that is called yoga.
  hi: >-
    हे धनंजय, आसक्ति छोड़कर, सफलता और असफलता में समान रहते हुए, योग में स्थित होकर कर्म करो। समता को ही योग कहते हैं।
  words: |
    yoga-sthaḥ | grounded in yoga | योग में स्थित होकर
    kuru | do | करो
    karmāṇi | actions | कर्म
    saṅgam | attachment | आसक्ति को
    tyaktvā | having let go | छोड़कर
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)
    siddhi-asiddhyoḥ | in success and failure | सफलता और असफलता में
    samaḥ | the same | समान
    bhūtvā | being | होकर
    samatvam | evenness of mind | समता
    yogaḥ | yoga | योग
    ucyate | is called | कहलाती है

- verse: 49
  speaker: Krishna
  lines:
    - दूरेण ह्यवरं कर्म बुद्धियोगाद्धनञ्जय
    - बुद्धौ शरणमन्विच्छ कृपणाः फलहेतवः
  en: >-
    Mere action is far below the yoga of understanding, Dhananjaya. Seek refuge in understanding. Those whose motive is the fruit are to be pitied.
  hi: >-
    हे धनंजय, बुद्धियोग की तुलना में निरा कर्म बहुत ही निम्न है। तुम बुद्धि में शरण खोजो; फल के लिए कर्म करने वाले दया के पात्र हैं।
  words: |
    dūreṇa | by far | बहुत
    hi | indeed | ही
    avaram | lower | निम्न
    karma | action | कर्म
    buddhi-yogāt | than the yoga of understanding | बुद्धियोग से
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)
    buddhau | in understanding | बुद्धि में
    śaraṇam | refuge | शरण
    anviccha | seek | खोजो
    kṛpaṇāḥ | pitiable | दया के पात्र
    phala-hetavaḥ | those motivated by the fruit | फल से प्रेरित लोग

- verse: 50
  speaker: Krishna
  lines:
    - बुद्धियुक्तो जहातीह उभे सुकृतदुष्कृते
    - तस्माद्योगाय युज्यस्व योगः कर्मसु कौशलम्
  en: >-
    One who is joined with understanding leaves behind both good and bad deeds here in this life. So give yourself to yoga. Yoga is skill in actions.
  hi: >-
    बुद्धि से युक्त मनुष्य इसी जीवन में पुण्य और पाप दोनों को छोड़ देता है। इसलिए योग में लग जाओ। योग कर्मों में कुशलता है।
  words: |
    buddhi-yuktaḥ | one joined with understanding | बुद्धि से युक्त मनुष्य
    jahāti | leaves behind | छोड़ देता है
    iha | in this life | इसी जीवन में
    ubhe | both | दोनों
    sukṛta-duṣkṛte | good and bad deeds | पुण्य और पाप को
    tasmāt | therefore | इसलिए
    yogāya | to yoga | योग के लिए
    yujyasva | give yourself | लग जाओ
    yogaḥ | yoga | योग
    karmasu | in actions | कर्मों में
    kauśalam | is skill | कुशलता है

- verse: 51
  speaker: Krishna
  lines:
    - कर्मजं बुद्धियुक्ता हि फलं त्यक्त्वा मनीषिणः
    - जन्मबन्धविनिर्मुक्ताः पदं गच्छन्त्यनामयम्
  en: >-
    For the wise, joined with understanding, give up the fruit born of action; freed from the bondage of birth, they reach the state beyond all suffering.
  hi: >-
    क्योंकि बुद्धि से युक्त ज्ञानी कर्म से उत्पन्न फल को त्यागकर, जन्म के बंधन से मुक्त होकर दुःखरहित पद को प्राप्त होते हैं।
  words: |
    karma-jam | born of action | कर्म से उत्पन्न
    buddhi-yuktāḥ | joined with understanding | बुद्धि से युक्त
    hi | for | क्योंकि
    phalam | the fruit | फल को
    tyaktvā | having given up | त्यागकर
    manīṣiṇaḥ | the wise | ज्ञानी
    janma-bandha-vinirmuktāḥ | freed from birth’s bondage | जन्म के बंधन से मुक्त
    padam | the state | पद को
    gacchanti | reach | प्राप्त होते हैं
    anāmayam | free of suffering | दुःखरहित

- verse: 52
  speaker: Krishna
  lines:
    - यदा ते मोहकलिलं बुद्धिर्व्यतितरिष्यति
    - तदा गन्तासि निर्वेदं श्रोतव्यस्य श्रुतस्य च
  en: >-
    When your understanding has crossed the thicket of delusion, you will become indifferent to what you have heard and to what is still to be heard.
  hi: >-
    जब तुम्हारी बुद्धि मोह के घने जंगल को पार कर जाएगी, तब तुम सुनी हुई और आगे सुनने योग्य बातों से विरक्त हो जाओगे।
  words: |
    yadā | when | जब
    te | your | तुम्हारी
    moha-kalilam | the thicket of delusion | मोह के घने जंगल को
    buddhiḥ | understanding | बुद्धि
    vyatitariṣyati | will cross | पार कर जाएगी
    tadā | then | तब
    gantāsi | you will reach | प्राप्त करोगे
    nirvedam | indifference | वैराग्य
    śrotavyasya | to what is yet unheard | सुनने योग्य के प्रति
    śrutasya | to what has been heard | सुने हुए के प्रति
    ca | and | और

- verse: 53
  speaker: Krishna
  lines:
    - श्रुतिविप्रतिपन्ना ते यदा स्थास्यति निश्चला
    - समाधावचला बुद्धिस्तदा योगमवाप्स्यसि
  en: >-
    When your understanding, now confused by what you have heard, stands still and unshaken in meditation, then you will attain yoga.
  hi: >-
    तरह-तरह की बातें सुनने से भ्रमित तुम्हारी बुद्धि जब समाधि में निश्चल और अडिग होकर ठहर जाएगी, तब तुम योग को प्राप्त करोगे।
  words: |
    śruti-vipratipannā | confused by what is heard | सुनी बातों से भ्रमित
    te | your | तुम्हारी
    yadā | when | जब
    sthāsyati | will stand | ठहर जाएगी
    niścalā | still | निश्चल
    samādhau | in meditation | समाधि में
    acalā | unshaken | अडिग
    buddhiḥ | understanding | बुद्धि
    tadā | then | तब
    yogam | yoga | योग को
    avāpsyasi | you will attain | प्राप्त करोगे

- verse: 54
  speaker: Arjuna
  lines:
    - स्थितप्रज्ञस्य का भाषा समाधिस्थस्य केशव
    - स्थितधीः किं प्रभाषेत किमासीत व्रजेत किम्
  en: >-
    Keshava, how would you describe a person of steady wisdom, who is settled in meditation? How does someone of steady mind speak, and sit, and move about?
  hi: >-
    हे केशव, समाधि में स्थित, स्थिर प्रज्ञा वाले मनुष्य की क्या पहचान है? स्थिर बुद्धि वाला कैसे बोलता है, कैसे बैठता है और कैसे चलता है?
  words: |
    sthita-prajñasya | of one of steady wisdom | स्थिर प्रज्ञा वाले की
    kā | what is | क्या
    bhāṣā | the description | पहचान
    samādhi-sthasya | of one settled in meditation | समाधि में स्थित की
    keśava | O Keshava (Krishna) | हे केशव (कृष्ण)
    sthita-dhīḥ | one of steady mind | स्थिर बुद्धि वाला
    kim | how | कैसे
    prabhāṣeta | would speak | बोलता है
    kim | how | कैसे
    āsīta | would sit | बैठता है
    vrajeta | would walk | चलता है
    kim | how | कैसे

- verse: 55
  speaker: Krishna
  lines:
    - प्रजहाति यदा कामान्सर्वान्पार्थ मनोगतान्
    - आत्मन्येवात्मना तुष्टः स्थितप्रज्ञस्तदोच्यते
  en: >-
    When a person gives up all the desires that dwell in the mind, Partha, and is content in the Self through the Self alone, that person is said to be of steady wisdom.
  hi: >-
    हे पार्थ, जब मनुष्य मन में बसी सब कामनाओं को छोड़ देता है और आत्मा से आत्मा में ही संतुष्ट रहता है, तब वह स्थितप्रज्ञ कहलाता है।
  words: |
    prajahāti | one gives up | छोड़ देता है
    yadā | when | जब
    kāmān | desires | कामनाओं को
    sarvān | all | सब
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    manaḥ-gatān | dwelling in the mind | मन में बसी
    ātmani | in the Self | आत्मा में
    eva | alone | ही
    ātmanā | through the Self | आत्मा से
    tuṣṭaḥ | content | संतुष्ट
    sthita-prajñaḥ | one of steady wisdom | स्थिर प्रज्ञा वाला
    tadā | then | तब
    ucyate | is called | कहलाता है

- verse: 56
  speaker: Krishna
  lines:
    - दुःखेष्वनुद्विग्नमनाः सुखेषु विगतस्पृहः
    - वीतरागभयक्रोधः स्थितधीर्मुनिरुच्यते
  en: >-
    One whose mind is not shaken in sorrows, who has no craving amid pleasures, and who is free of attraction, fear and anger is called a sage of steady mind.
  hi: >-
    दुःखों में जिसका मन व्याकुल नहीं होता, सुखों में जिसे लालसा नहीं रहती और जो राग, भय और क्रोध से मुक्त है, वह स्थिर बुद्धि वाला मुनि कहलाता है।
  words: |
    duḥkheṣu | in sorrows | दुःखों में
    anudvigna-manāḥ | with mind unshaken | अविचलित मन वाला
    sukheṣu | amid pleasures | सुखों में
    vigata-spṛhaḥ | free of craving | लालसा से रहित
    vīta-rāga-bhaya-krodhaḥ | free of attraction, fear and anger | राग, भय और क्रोध से मुक्त
    sthita-dhīḥ | of steady mind | स्थिर बुद्धि वाला
    muniḥ | a sage | मुनि
    ucyate | is called | कहलाता है

- verse: 57
  speaker: Krishna
  lines:
    - यः सर्वत्रानभिस्नेहस्तत्तत्प्राप्य शुभाशुभम्
    - नाभिनन्दति न द्वेष्टि तस्य प्रज्ञा प्रतिष्ठिता
  en: >-
    One who clings to nothing anywhere, and neither rejoices nor hates on meeting whatever good or ill may come, has wisdom that is firmly established.
  hi: >-
    जो कहीं भी आसक्त नहीं है और कुछ भी शुभ या अशुभ पाकर न हर्षित होता है, न द्वेष करता है, उसकी प्रज्ञा स्थिर है।
  words: |
    yaḥ | who | जो
    sarvatra | everywhere | सब जगह
    anabhisnehaḥ | without clinging | आसक्ति से रहित
    tat | this | उस
    tat | or that | उस
    prāpya | on meeting | पाकर
    śubha-aśubham | good or ill | शुभ या अशुभ को
    na | neither | न
    abhinandati | rejoices | हर्षित होता है
    na | nor | न
    dveṣṭi | hates | द्वेष करता है
    tasya | that person’s | उसकी
    prajñā | wisdom | प्रज्ञा
    pratiṣṭhitā | is firmly established | स्थिर है

- verse: 58
  speaker: Krishna
  lines:
    - यदा संहरते चायं कूर्मोऽङ्गानीव सर्वशः
    - इन्द्रियाणीन्द्रियार्थेभ्यस्तस्य प्रज्ञा प्रतिष्ठिता
  en: >-
    And when a person draws the senses back from their objects, as a tortoise draws in its limbs on every side, that person’s wisdom is firmly established.
  hi: >-
    और जब मनुष्य इंद्रियों को उनके विषयों से उसी तरह खींच लेता है जैसे कछुआ हर ओर से अपने अंग भीतर कर लेता है, तब उसकी प्रज्ञा स्थिर होती है।
  words: |
    yadā | when | जब
    saṃharate | draws back | समेट लेता है
    ca | and | और
    ayam | this person | यह मनुष्य
    kūrmaḥ | a tortoise | कछुआ
    aṅgāni | its limbs | अंगों को
    iva | as | जैसे
    sarvaśaḥ | on every side | सब ओर से
    indriyāṇi | the senses | इंद्रियों को
    indriya-arthebhyaḥ | from the sense objects | इंद्रियों के विषयों से
    tasya | that person’s | उसकी
    prajñā | wisdom | प्रज्ञा
    pratiṣṭhitā | is firmly established | स्थिर होती है

- verse: 59
  speaker: Krishna
  lines:
    - विषया विनिवर्तन्ते निराहारस्य देहिनः
    - रसवर्जं रसोऽप्यस्य परं दृष्ट्वा निवर्तते
  en: >-
    Sense objects fall away from the embodied one who does not feed on them, but the taste for them remains. Even that taste falls away once one has seen the Supreme.
  hi: >-
    विषयों का सेवन न करने वाले देहधारी से विषय तो छूट जाते हैं, पर उनका रस नहीं छूटता। परम को देख लेने पर उसका वह रस भी छूट जाता है।
  words: |
    viṣayāḥ | sense objects | विषय
    vinivartante | fall away | छूट जाते हैं
    nirāhārasya | who does not feed | सेवन न करने वाले
    dehinaḥ | for the embodied one | देहधारी के
    rasa-varjam | except for the taste | रस को छोड़कर
    rasaḥ | the taste | रस
    api | even | भी
    asya | this person’s | इसका
    param | the Supreme | परम को
    dṛṣṭvā | on seeing | देखकर
    nivartate | falls away | छूट जाता है

- verse: 60
  speaker: Krishna
  lines:
    - यततो ह्यपि कौन्तेय पुरुषस्य विपश्चितः
    - इन्द्रियाणि प्रमाथीनि हरन्ति प्रसभं मनः
  en: >-
    For even when a discerning person strives, son of Kunti, the turbulent senses carry the mind off by force.
  hi: >-
    क्योंकि हे कुंतीपुत्र, मथ डालने वाली इंद्रियाँ प्रयत्न करते हुए विवेकी मनुष्य के मन को भी बलपूर्वक हर लेती हैं।
  words: |
    yatataḥ | who is striving | प्रयत्न करते हुए
    hi | for | क्योंकि
    api | even | भी
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    puruṣasya | of a person | मनुष्य के
    vipaścitaḥ | discerning | विवेकी
    indriyāṇi | the senses | इंद्रियाँ
    pramāthīni | turbulent | मथ डालने वाली
    haranti | carry off | हर लेती हैं
    prasabham | by force | बलपूर्वक
    manaḥ | the mind | मन को

- verse: 61
  speaker: Krishna
  lines:
    - तानि सर्वाणि संयम्य युक्त आसीत मत्परः
    - वशे हि यस्येन्द्रियाणि तस्य प्रज्ञा प्रतिष्ठिता
  en: >-
    Restraining them all, one should sit steadfast in yoga, intent on me; for the wisdom of one whose senses are under control is firmly established.
  hi: >-
    उन सबको संयम में रखकर मनुष्य योगयुक्त होकर, मुझे ही परम मानते हुए बैठे; क्योंकि जिसकी इंद्रियाँ वश में हैं, उसकी प्रज्ञा स्थिर है।
  words: |
    tāni | them | उन
    sarvāṇi | all | सबको
    saṃyamya | having restrained | संयम में रखकर
    yuktaḥ | steadfast in yoga | योगयुक्त
    āsīta | one should sit | बैठे
    mat-paraḥ | intent on me | मुझे परम मानने वाला
    vaśe | under control | वश में
    hi | for | क्योंकि
    yasya | whose | जिसकी
    indriyāṇi | senses | इंद्रियाँ
    tasya | that person’s | उसकी
    prajñā | wisdom | प्रज्ञा
    pratiṣṭhitā | is firmly established | स्थिर है

- verse: 62
  speaker: Krishna
  lines:
    - ध्यायतो विषयान्पुंसः सङ्गस्तेषूपजायते
    - सङ्गात्सञ्जायते कामः कामात्क्रोधोऽभिजायते
  en: >-
    When a person dwells on sense objects, attachment to them grows. From attachment desire is born, and from desire anger arises.
  hi: >-
    जब मनुष्य विषयों के बारे में सोचता रहता है, तो उनमें आसक्ति जाग उठती है। आसक्ति से कामना जन्म लेती है और कामना से क्रोध पैदा होता है।
  words: |
    dhyāyataḥ | who dwells on | चिंतन करने वाले
    viṣayān | sense objects | विषयों का
    puṃsaḥ | of a person | मनुष्य की
    saṅgaḥ | attachment | आसक्ति
    teṣu | to them | उनमें
    upajāyate | grows | हो जाती है
    saṅgāt | from attachment | आसक्ति से
    sañjāyate | is born | जन्म लेती है
    kāmaḥ | desire | कामना
    kāmāt | from desire | कामना से
    krodhaḥ | anger | क्रोध
    abhijāyate | arises | पैदा होता है

- verse: 63
  speaker: Krishna
  lines:
    - क्रोधाद्भवति सम्मोहः सम्मोहात्स्मृतिविभ्रमः
    - स्मृतिभ्रंशाद्बुद्धिनाशो बुद्धिनाशात्प्रणश्यति
  en: >-
    From anger comes delusion, and from delusion, confusion of memory. When memory fails, understanding is lost, and when understanding is lost, a person is ruined.
  hi: >-
    क्रोध से मोह होता है और मोह से स्मृति भ्रमित हो जाती है। स्मृति के भ्रष्ट होने से बुद्धि का नाश होता है, और बुद्धि के नाश से मनुष्य नष्ट हो जाता है।
  words: |
    krodhāt | from anger | क्रोध से
    bhavati | comes | होता है
    sammohaḥ | delusion | मोह
    sammohāt | from delusion | मोह से
    smṛti-vibhramaḥ | confusion of memory | स्मृति का भ्रम
    smṛti-bhraṃśāt | from failure of memory | स्मृति के भ्रष्ट होने से
    buddhi-nāśaḥ | loss of understanding | बुद्धि का नाश
    buddhi-nāśāt | from loss of understanding | बुद्धि के नाश से
    praṇaśyati | one is ruined | नष्ट हो जाता है

- verse: 64
  speaker: Krishna
  lines:
    - रागद्वेषवियुक्तैस्तु विषयानिन्द्रियैश्चरन्
    - आत्मवश्यैर्विधेयात्मा प्रसादमधिगच्छति
  en: >-
    But a self-controlled person, who moves among sense objects with senses that are mastered and free of attraction and aversion, attains serenity.
  hi: >-
    पर जिसका मन वश में है, वह राग-द्वेष से रहित और अपने अधीन इंद्रियों द्वारा विषयों में विचरता हुआ चित्त की प्रसन्नता पाता है।
  words: |
    rāga-dveṣa-viyuktaiḥ | free of attraction and aversion | राग-द्वेष से रहित
    tu | but | पर
    viṣayān | among sense objects | विषयों में
    indriyaiḥ | with senses | इंद्रियों द्वारा
    caran | moving | विचरता हुआ
    ātma-vaśyaiḥ | under one’s own control | अपने अधीन
    vidheya-ātmā | a self-controlled person | वश में किए मन वाला
    prasādam | serenity | चित्त की प्रसन्नता
    adhigacchati | attains | पाता है

- verse: 65
  speaker: Krishna
  lines:
    - प्रसादे सर्वदुःखानां हानिरस्योपजायते
    - प्रसन्नचेतसो ह्याशु बुद्धिः पर्यवतिष्ठते
  en: >-
    In serenity, all of a person’s sorrows come to an end; for the understanding of one whose heart is serene soon becomes steady.
  hi: >-
    चित्त की प्रसन्नता होने पर उसके सब दुःखों का अंत हो जाता है, क्योंकि प्रसन्न चित्त वाले की बुद्धि शीघ्र ही पूरी तरह स्थिर हो जाती है।
  words: |
    prasāde | in serenity | प्रसन्नता होने पर
    sarva-duḥkhānām | of all sorrows | सब दुःखों का
    hāniḥ | the ending | अंत
    asya | for this person | इसके
    upajāyate | comes about | हो जाता है
    prasanna-cetasaḥ | of one with serene heart | प्रसन्न चित्त वाले की
    hi | for | क्योंकि
    āśu | soon | शीघ्र
    buddhiḥ | the understanding | बुद्धि
    paryavatiṣṭhate | becomes steady | स्थिर हो जाती है

- verse: 66
  speaker: Krishna
  lines:
    - नास्ति बुद्धिरयुक्तस्य न चायुक्तस्य भावना
    - न चाभावयतः शान्तिरशान्तस्य कुतः सुखम्
  en: >-
    The undisciplined person has neither understanding nor contemplation. Without contemplation there is no peace, and without peace, how can there be happiness?
  hi: >-
    जो योगयुक्त नहीं है, उसमें न बुद्धि होती है और न ध्यान। ध्यान न करने वाले को शांति नहीं मिलती, और अशांत को सुख कहाँ?
  words: |
    na | not | नहीं
    asti | there is | होती
    buddhiḥ | understanding | बुद्धि
    ayuktasya | for the undisciplined | योगरहित मनुष्य में
    na | not | नहीं
    ca | and | और
    ayuktasya | for the undisciplined | योगरहित मनुष्य में
    bhāvanā | contemplation | ध्यान
    na | not | नहीं
    ca | and | और
    abhāvayataḥ | for one without contemplation | ध्यान न करने वाले को
    śāntiḥ | peace | शांति
    aśāntasya | for one without peace | अशांत को
    kutaḥ | from where | कहाँ से
    sukham | happiness | सुख

- verse: 67
  speaker: Krishna
  lines:
    - इन्द्रियाणां हि चरतां यन्मनोऽनुविधीयते
    - तदस्य हरति प्रज्ञां वायुर्नावमिवाम्भसि
  en: >-
    For a mind that follows the wandering senses carries away a person’s wisdom, as the wind carries away a boat on the water.
  hi: >-
    क्योंकि जो मन भटकती हुई इंद्रियों के पीछे चलता है, वह मनुष्य की प्रज्ञा को वैसे ही हर लेता है, जैसे वायु जल में नाव को बहा ले जाती है।
  words: |
    indriyāṇām | of the senses | इंद्रियों के
    hi | for | क्योंकि
    caratām | wandering | भटकती हुई
    yat | which | जो
    manaḥ | mind | मन
    anuvidhīyate | follows the lead | पीछे चलता है
    tat | that | वह
    asya | this person’s | इसकी
    harati | carries away | हर लेता है
    prajñām | wisdom | प्रज्ञा को
    vāyuḥ | the wind | वायु
    nāvam | a boat | नाव को
    iva | as | जैसे
    ambhasi | on the water | जल में

- verse: 68
  speaker: Krishna
  lines:
    - तस्माद्यस्य महाबाहो निगृहीतानि सर्वशः
    - इन्द्रियाणीन्द्रियार्थेभ्यस्तस्य प्रज्ञा प्रतिष्ठिता
  en: >-
    Therefore, mighty-armed one, wisdom is firmly established in the person whose senses are wholly held back from their objects.
  hi: >-
    इसलिए हे महाबाहु, जिसकी इंद्रियाँ अपने विषयों से पूरी तरह रोक ली गई हैं, उसी की प्रज्ञा स्थिर है।
  words: |
    tasmāt | therefore | इसलिए
    yasya | whose | जिसकी
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    nigṛhītāni | are held back | रोक ली गई हैं
    sarvaśaḥ | wholly | पूरी तरह
    indriyāṇi | senses | इंद्रियाँ
    indriya-arthebhyaḥ | from the sense objects | इंद्रियों के विषयों से
    tasya | that person’s | उसकी
    prajñā | wisdom | प्रज्ञा
    pratiṣṭhitā | is firmly established | स्थिर है

- verse: 69
  speaker: Krishna
  lines:
    - या निशा सर्वभूतानां तस्यां जागर्ति संयमी
    - यस्यां जाग्रति भूतानि सा निशा पश्यतो मुनेः
  en: >-
    In what is night for all beings, the self-restrained person is awake. That in which beings are awake is night for the sage who sees.
  hi: >-
    जो सब प्राणियों के लिए रात है, उसमें संयमी जागता है; और जिसमें प्राणी जागते हैं, वह देखने वाले मुनि के लिए रात है।
  words: |
    yā | what | जो
    niśā | is night | रात है
    sarva-bhūtānām | for all beings | सब प्राणियों की
    tasyām | in that | उसमें
    jāgarti | is awake | जागता है
    saṃyamī | the self-restrained person | संयमी
    yasyām | in which | जिसमें
    jāgrati | are awake | जागते हैं
    bhūtāni | beings | प्राणी
    sā | that | वह
    niśā | is night | रात है
    paśyataḥ | who sees | देखने वाले
    muneḥ | for the sage | मुनि की

- verse: 70
  speaker: Krishna
  lines:
    - आपूर्यमाणमचलप्रतिष्ठं समुद्रमापः प्रविशन्ति यद्वत्
    - तद्वत्कामा यं प्रविशन्ति सर्वे स शान्तिमाप्नोति न कामकामी
  en: >-
    Waters flow into the ocean, which is always being filled and yet stands unmoved. One into whom all desires flow in the same way attains peace, not one who longs for the objects of desire.
  hi: >-
    जैसे सब ओर से भरते रहने पर भी अचल रहने वाले समुद्र में जलधाराएँ समा जाती हैं, वैसे ही जिसमें सब कामनाएँ समा जाती हैं, वही शांति पाता है, भोगों की कामना करने वाला नहीं।
  words: |
    āpūryamāṇam | always being filled | सब ओर से भरते हुए
    acala-pratiṣṭham | standing unmoved | अचल स्थिति वाले
    samudram | the ocean | समुद्र में
    āpaḥ | waters | जलधाराएँ
    praviśanti | enter | समा जाती हैं
    yadvat | just as | जैसे
    tadvat | in the same way | वैसे ही
    kāmāḥ | desires | कामनाएँ
    yam | whom | जिसमें
    praviśanti | enter | समा जाती हैं
    sarve | all | सब
    saḥ | that person | वह
    śāntim | peace | शांति
    āpnoti | attains | पाता है
    na | not | नहीं
    kāma-kāmī | one longing for desired objects | भोगों की कामना करने वाला

- verse: 71
  speaker: Krishna
  lines:
    - विहाय कामान्यः सर्वान्पुमांश्चरति निःस्पृहः
    - निर्ममो निरहङ्कारः स शान्तिमधिगच्छति
  en: >-
    The person who gives up all desires and lives without craving, without the sense of “mine” and without ego, attains peace.
  hi: >-
    जो मनुष्य सब कामनाओं को छोड़कर लालसा, ममता और अहंकार से रहित होकर विचरता है, वह शांति पाता है।
  words: |
    vihāya | having given up | छोड़कर
    kāmān | desires | कामनाओं को
    yaḥ | who | जो
    sarvān | all | सब
    pumān | the person | मनुष्य
    carati | lives | विचरता है
    niḥspṛhaḥ | without craving | लालसा से रहित
    nirmamaḥ | without the sense of “mine” | ममता से रहित
    nirahaṅkāraḥ | without ego | अहंकार से रहित
    saḥ | that person | वह
    śāntim | peace | शांति
    adhigacchati | attains | पाता है

- verse: 72
  speaker: Krishna
  lines:
    - एषा ब्राह्मी स्थितिः पार्थ नैनां प्राप्य विमुह्यति
    - स्थित्वास्यामन्तकालेऽपि ब्रह्मनिर्वाणमृच्छति
  en: >-
    This is the state of Brahman, Partha. Having reached it, one is not deluded. Abiding in it even at the hour of death, one attains the nirvana of Brahman.
  hi: >-
    हे पार्थ, यह ब्रह्म में स्थित होने की अवस्था है। इसे पाकर मनुष्य मोह में नहीं पड़ता। अंतकाल में भी इसमें स्थित होकर वह ब्रह्मनिर्वाण को प्राप्त होता है।
  words: |
    eṣā | this | यह
    brāhmī | of Brahman | ब्रह्म की
    sthitiḥ | the state | स्थिति
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    na | not | नहीं
    enām | it | इसे
    prāpya | having reached | पाकर
    vimuhyati | one is deluded | मोह में पड़ता
    sthitvā | abiding | स्थित होकर
    asyām | in it | इसमें
    anta-kāle | at the hour of death | अंतकाल में
    api | even | भी
    brahma-nirvāṇam | the nirvana of Brahman | ब्रह्मनिर्वाण को
    ṛcchati | one attains | प्राप्त होता है
