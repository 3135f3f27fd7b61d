- verse: 1
  speaker: Arjuna
  lines:
    - संन्यासस्य महाबाहो तत्त्वमिच्छामि वेदितुम्
    - त्यागस्य च हृषीकेश पृथक्केशिनिषूदन
  en: >-
    O mighty-armed one, I wish to know the truth about renunciation and about relinquishment, each in itself, O Hrishikesha, slayer of Keshi.
  hi: >-
    हे महाबाहु, हे हृषीकेश, हे केशी का वध करने वाले, मैं संन्यास और त्याग का तत्त्व अलग-अलग जानना चाहता हूँ।
  words: |
    saṃnyāsasya | of renunciation | संन्यास के
    mahā-bāho | O mighty-armed one (Krishna) | हे महाबाहु (कृष्ण)
    tattvam | the truth | तत्त्व को
    icchāmi | I wish | चाहता हूँ
    veditum | to know | जानना
    tyāgasya | of relinquishment | त्याग के
    ca | and | और
    hṛṣīkeśa | O Hrishikesha (Krishna) | हे हृषीकेश (कृष्ण)
    pṛthak | separately | अलग-अलग
    keśi-niṣūdana | O slayer of Keshi (Krishna) | हे केशी के संहारक (कृष्ण)

- verse: 2
  speaker: Krishna
  lines:
    - काम्यानां कर्मणां न्यासं संन्यासं कवयो विदुः
    - सर्वकर्मफलत्यागं प्राहुस्त्यागं विचक्षणाः
  en: >-
    The learned understand renunciation to be the laying aside of actions prompted by desire. The discerning say that relinquishment is giving up the fruit of all actions.
  hi: >-
    विद्वान लोग कामना से किए जाने वाले कर्मों को छोड़ देने को संन्यास समझते हैं। विवेकी लोग सब कर्मों का फल छोड़ देने को त्याग कहते हैं।
  words: |
    kāmyānām | prompted by desire | कामना से प्रेरित
    karmaṇām | of actions | कर्मों के
    nyāsam | the laying aside | छोड़ने को
    saṃnyāsam | as renunciation | संन्यास
    kavayaḥ | the learned | विद्वान लोग
    viduḥ | understand | समझते हैं
    sarva-karma-phala-tyāgam | giving up all actions’ fruit | सब कर्मों का फल छोड़ने को
    prāhuḥ | call | कहते हैं
    tyāgam | relinquishment | त्याग
    vicakṣaṇāḥ | the discerning | विवेकी लोग

- verse: 3
  speaker: Krishna
  lines:
    - त्याज्यं दोषवदित्येके कर्म प्राहुर्मनीषिणः
    - यज्ञदानतपःकर्म न त्याज्यमिति चापरे
  en: >-
    Some thinkers say that action is flawed and should be given up. Others say that acts of sacrifice, giving and austerity should not be given up.
  hi: >-
    कुछ मनीषी कहते हैं कि कर्म दोषयुक्त है, इसलिए उसे छोड़ देना चाहिए; और दूसरे कहते हैं कि यज्ञ, दान और तप के कर्म नहीं छोड़ने चाहिए।
  words: |
    tyājyam | should be given up | छोड़ने योग्य है
    doṣavat | as flawed | दोषयुक्त
    iti | thus | ऐसा
    eke | some | कुछ
    karma | action | कर्म
    prāhuḥ | say | कहते हैं
    manīṣiṇaḥ | thinkers | मनीषी
    yajña-dāna-tapaḥ-karma | acts of sacrifice, giving and austerity | यज्ञ, दान और तप का कर्म
    na | not | नहीं
    tyājyam | should be given up | छोड़ने योग्य है
    iti | thus | ऐसा
    ca | and | और
    apare | others | दूसरे

- verse: 4
  speaker: Krishna
  lines:
    - निश्चयं शृणु मे तत्र त्यागे भरतसत्तम
    - त्यागो हि पुरुषव्याघ्र त्रिविधः सम्प्रकीर्तितः
  en: >-
    Hear my conclusion on this matter of relinquishment, O best of the Bharatas. For relinquishment, O tiger among men, is declared to be of three kinds.
  hi: >-
    हे भरतश्रेष्ठ, उस त्याग के विषय में मेरा निश्चय सुनो। हे पुरुषव्याघ्र, त्याग तीन प्रकार का कहा गया है।
  words: |
    niścayam | conclusion | निश्चय को
    śṛṇu | hear | सुनो
    me | my | मेरे
    tatra | on this matter | उस विषय में
    tyāge | about relinquishment | त्याग के बारे में
    bharata-sattama | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)
    tyāgaḥ | relinquishment | त्याग
    hi | for | क्योंकि
    puruṣa-vyāghra | O tiger among men (Arjuna) | हे पुरुषों में बाघ (अर्जुन)
    tri-vidhaḥ | of three kinds | तीन प्रकार का
    samprakīrtitaḥ | is declared | कहा गया है

- verse: 5
  speaker: Krishna
  lines:
    - यज्ञदानतपःकर्म न त्याज्यं कार्यमेव तत्
    - यज्ञो दानं तपश्चैव पावनानि मनीषिणाम्
  en: >-
    Acts of sacrifice, giving and austerity should not be given up; they must certainly be done. Sacrifice, giving and austerity purify the wise.
  hi: >-
    यज्ञ, दान और तप के कर्म छोड़ने नहीं चाहिए, उन्हें तो करना ही चाहिए। यज्ञ, दान और तप मनीषियों को पवित्र करने वाले हैं।
  words: |
    yajña-dāna-tapaḥ-karma | acts of sacrifice, giving and austerity | यज्ञ, दान और तप का कर्म
    na | not | नहीं
    tyājyam | should be given up | छोड़ने योग्य है
    kāryam | must be done | करने योग्य है
    eva | certainly | ही
    tat | that | वह
    yajñaḥ | sacrifice | यज्ञ
    dānam | giving | दान
    tapaḥ | austerity | तप
    ca | and | और
    eva | indeed | ही
    pāvanāni | are purifiers | पवित्र करने वाले हैं
    manīṣiṇām | of the wise | मनीषियों को

- verse: 6
  speaker: Krishna
  lines:
    - एतान्यपि तु कर्माणि सङ्गं त्यक्त्वा फलानि च
    - कर्तव्यानीति मे पार्थ निश्चितं मतमुत्तमम्
  en: >-
    But even these actions should be done without attachment, and with their fruits given up. This, O Partha, is my settled and highest view.
  hi: >-
    परंतु हे पार्थ, ये कर्म भी आसक्ति और फलों को त्यागकर करने चाहिए। यह मेरा निश्चित और उत्तम मत है।
  words: |
    etāni | these | ये
    api | even | भी
    tu | but | परंतु
    karmāṇi | actions | कर्म
    saṅgam | attachment | आसक्ति को
    tyaktvā | having given up | त्यागकर
    phalāni | the fruits | फलों को
    ca | and | और
    kartavyāni | should be done | करने चाहिए
    iti | this | ऐसा
    me | my | मेरा
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    niścitam | settled | निश्चित
    matam | view | मत
    uttamam | highest | उत्तम

- verse: 7
  speaker: Krishna
  lines:
    - नियतस्य तु संन्यासः कर्मणो नोपपद्यते
    - मोहात्तस्य परित्यागस्तामसः परिकीर्तितः
  en: >-
    But it is not right to renounce prescribed action. To abandon it out of delusion is declared to be tamasic.
  hi: >-
    परंतु नियत कर्म का संन्यास उचित नहीं है। मोह के कारण उसे छोड़ देना तामस त्याग कहा गया है।
  words: |
    niyatasya | prescribed | नियत
    tu | but | परंतु
    saṃnyāsaḥ | the renunciation | संन्यास
    karmaṇaḥ | of action | कर्म का
    na | not | नहीं
    upapadyate | is right | उचित है
    mohāt | out of delusion | मोह के कारण
    tasya | of it | उसका
    parityāgaḥ | the abandonment | परित्याग
    tāmasaḥ | tamasic | तामस
    parikīrtitaḥ | is declared | कहा गया है

- verse: 8
  speaker: Krishna
  lines:
    - दुःखमित्येव यत्कर्म कायक्लेशभयात्त्यजेत्
    - स कृत्वा राजसं त्यागं नैव त्यागफलं लभेत्
  en: >-
    If someone gives up an action merely because it is painful, for fear of bodily hardship, his relinquishment is rajasic, and he will not gain the fruit of relinquishment at all.
  hi: >-
    जो किसी कर्म को दुःखरूप ही मानकर शरीर के कष्ट के भय से छोड़ देता है, वह राजस त्याग करके त्याग का फल कभी नहीं पाता।
  words: |
    duḥkham | it is painful | दुःखरूप है
    iti | thinking thus | ऐसा मानकर
    eva | merely | ही
    yat | whatever | जिस
    karma | action | कर्म को
    kāya-kleśa-bhayāt | for fear of bodily hardship | शरीर के कष्ट के भय से
    tyajet | one may give up | छोड़ दे
    saḥ | he | वह
    kṛtvā | having made | करके
    rājasam | a rajasic | राजस
    tyāgam | relinquishment | त्याग
    na | not | नहीं
    eva | at all | कदापि
    tyāga-phalam | the fruit of relinquishment | त्याग के फल को
    labhet | will gain | पाता

- verse: 9
  speaker: Krishna
  lines:
    - कार्यमित्येव यत्कर्म नियतं क्रियतेऽर्जुन
    - सङ्गं त्यक्त्वा फलं चैव स त्यागः सात्त्विको मतः
  en: >-
    When one performs prescribed action simply because it ought to be done, O Arjuna, giving up attachment and the fruit as well, that relinquishment is held to be sattvic.
  hi: >-
    हे अर्जुन, जो नियत कर्म केवल कर्तव्य समझकर, आसक्ति और फल को भी छोड़कर किया जाता है, वही सात्त्विक त्याग माना गया है।
  words: |
    kāryam | it ought to be done | कर्तव्य है
    iti | thinking thus | ऐसा समझकर
    eva | simply | ही
    yat | whatever | जो
    karma | action | कर्म
    niyatam | prescribed | नियत
    kriyate | is done | किया जाता है
    arjuna | O Arjuna | हे अर्जुन
    saṅgam | attachment | आसक्ति को
    tyaktvā | giving up | छोड़कर
    phalam | the fruit | फल को
    ca | and | और
    eva | as well | भी
    saḥ | that | वह
    tyāgaḥ | relinquishment | त्याग
    sāttvikaḥ | sattvic | सात्त्विक
    mataḥ | is held to be | माना गया है

- verse: 10
  speaker: Krishna
  lines:
    - न द्वेष्ट्यकुशलं कर्म कुशले नानुषज्जते
    - त्यागी सत्त्वसमाविष्टो मेधावी छिन्नसंशयः
  en: >-
    The one who relinquishes, filled with sattva, wise and with his doubts cut away, neither hates disagreeable action nor clings to the agreeable.
  hi: >-
    सत्त्वगुण से भरा, बुद्धिमान और संशयरहित त्यागी न प्रतिकूल कर्म से द्वेष करता है और न अनुकूल कर्म में आसक्त होता है।
  words: |
    na | not | नहीं
    dveṣṭi | hates | द्वेष करता
    akuśalam | disagreeable | प्रतिकूल
    karma | action | कर्म से
    kuśale | to the agreeable | अनुकूल में
    na | nor | नहीं
    anuṣajjate | clings | आसक्त होता
    tyāgī | the one who relinquishes | त्यागी
    sattva-samāviṣṭaḥ | filled with sattva | सत्त्वगुण से भरा
    medhāvī | wise | बुद्धिमान
    chinna-saṃśayaḥ | with doubts cut away | जिसके संशय कट चुके हैं

- verse: 11
  speaker: Krishna
  lines:
    - न हि देहभृता शक्यं त्यक्तुं कर्माण्यशेषतः
    - यस्तु कर्मफलत्यागी स त्यागीत्यभिधीयते
  en: >-
    Indeed, no one who has a body can give up actions entirely. But whoever gives up the fruit of action is called one who relinquishes.
  hi: >-
    निश्चय ही देहधारी के लिए कर्मों को पूरी तरह छोड़ देना संभव नहीं है। परंतु जो कर्म के फल को छोड़ देता है, वही त्यागी कहलाता है।
  words: |
    na | not | नहीं
    hi | indeed | निश्चय ही
    deha-bhṛtā | for one with a body | देहधारी के द्वारा
    śakyam | it is possible | संभव है
    tyaktum | to give up | छोड़ना
    karmāṇi | actions | कर्मों को
    aśeṣataḥ | entirely | पूरी तरह
    yaḥ | who | जो
    tu | but | परंतु
    karma-phala-tyāgī | gives up action’s fruit | कर्मफल को छोड़ने वाला
    saḥ | he | वह
    tyāgī | one who relinquishes | त्यागी
    iti | thus | ऐसा
    abhidhīyate | is called | कहा जाता है

- verse: 12
  speaker: Krishna
  lines:
    - अनिष्टमिष्टं मिश्रं च त्रिविधं कर्मणः फलम्
    - भवत्यत्यागिनां प्रेत्य न तु संन्यासिनां क्वचित्
  en: >-
    The fruit of action is of three kinds: unwanted, wanted and mixed. It comes after death to those who do not relinquish, but never to those who renounce.
  hi: >-
    अप्रिय, प्रिय और मिला-जुला—कर्म का यह तीन प्रकार का फल त्याग न करने वालों को मरने के बाद मिलता है, परंतु संन्यासियों को कभी नहीं।
  words: |
    aniṣṭam | unwanted | अप्रिय
    iṣṭam | wanted | प्रिय
    miśram | mixed | मिला-जुला
    ca | and | और
    tri-vidham | of three kinds | तीन प्रकार का
    karmaṇaḥ | of action | कर्म का
    phalam | the fruit | फल
    bhavati | comes | होता है
    atyāginām | to those not relinquishing | त्याग न करने वालों को
    pretya | after death | मरने के बाद
    na | not | नहीं
    tu | but | परंतु
    saṃnyāsinām | to those who renounce | संन्यासियों को
    kvacit | ever | कभी

- verse: 13
  speaker: Krishna
  lines:
    - पञ्चैतानि महाबाहो कारणानि निबोध मे
    - साङ्ख्ये कृतान्ते प्रोक्तानि सिद्धये सर्वकर्मणाम्
  en: >-
    Learn from me, O mighty-armed one, these five causes for the accomplishment of all actions, as they are stated in the doctrine of Sankhya.
  hi: >-
    हे महाबाहु, सब कर्मों की सिद्धि के लिए सांख्य सिद्धांत में ये पाँच कारण बताए गए हैं; इन्हें मुझसे समझो।
  words: |
    pañca | five | पाँच
    etāni | these | इन
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    kāraṇāni | causes | कारणों को
    nibodha | learn | समझो
    me | from me | मुझसे
    sāṅkhye | in the Sankhya | सांख्य
    kṛtānte | in the doctrine | सिद्धांत में
    proktāni | stated | बताए गए
    siddhaye | for the accomplishment | सिद्धि के लिए
    sarva-karmaṇām | of all actions | सब कर्मों की

- verse: 14
  speaker: Krishna
  lines:
    - अधिष्ठानं तथा कर्ता करणं च पृथग्विधम्
    - विविधाश्च पृथक्चेष्टा दैवं चैवात्र पञ्चमम्
  en: >-
    The causes are the seat of action, the doer, the instruments of different kinds, the many separate efforts and, fifth among them, destiny.
  hi: >-
    ये कारण हैं—कर्म का आधार, कर्ता, भिन्न-भिन्न प्रकार के साधन, अनेक प्रकार की अलग-अलग चेष्टाएँ और इनमें पाँचवाँ, दैव।
  words: |
    adhiṣṭhānam | the seat of action | कर्म का आधार
    tathā | and also | तथा
    kartā | the doer | कर्ता
    karaṇam | the instrument | साधन
    ca | and | और
    pṛthak-vidham | of different kinds | भिन्न-भिन्न प्रकार का
    vividhāḥ | of many sorts | अनेक प्रकार की
    ca | and | और
    pṛthak | separate | अलग-अलग
    ceṣṭāḥ | efforts | चेष्टाएँ
    daivam | destiny | दैव
    ca | and | और
    eva | also | भी
    atra | among these | इनमें
    pañcamam | the fifth | पाँचवाँ

- verse: 15
  speaker: Krishna
  lines:
    - शरीरवाङ्मनोभिर्यत्कर्म प्रारभते नरः
    - न्याय्यं वा विपरीतं वा पञ्चैते तस्य हेतवः
  en: >-
    Whatever action a person undertakes with body, speech or mind, whether right or wrong, these five are its causes.
  hi: >-
    मनुष्य शरीर, वाणी और मन से जो भी कर्म आरंभ करता है, वह उचित हो या अनुचित, ये पाँचों उसके कारण होते हैं।
  words: |
    śarīra-vāk-manobhiḥ | with body, speech or mind | शरीर, वाणी और मन से
    yat | whatever | जो
    karma | action | कर्म
    prārabhate | undertakes | आरंभ करता है
    naraḥ | a person | मनुष्य
    nyāyyam | right | उचित
    vā | whether | चाहे
    viparītam | the opposite | उसके विपरीत
    vā | or | या
    pañca | five | पाँच
    ete | these | ये
    tasya | its | उसके
    hetavaḥ | are the causes | कारण हैं

- verse: 16
  speaker: Krishna
  lines:
    - तत्रैवं सति कर्तारमात्मानं केवलं तु यः
    - पश्यत्यकृतबुद्धित्वान्न स पश्यति दुर्मतिः
  en: >-
    This being so, whoever sees the Self alone as the doer, because his understanding is untrained, is misguided and does not see.
  hi: >-
    ऐसा होने पर भी जो अपरिपक्व बुद्धि के कारण केवल आत्मा को कर्ता देखता है, वह दुर्बुद्धि वास्तव में नहीं देखता।
  words: |
    tatra | in this matter | उस विषय में
    evam | so | ऐसा
    sati | it being | होने पर
    kartāram | as the doer | कर्ता
    ātmānam | the Self | आत्मा को
    kevalam | alone | केवल
    tu | yet | फिर भी
    yaḥ | who | जो
    paśyati | sees | देखता है
    akṛta-buddhitvāt | because of untrained understanding | अपरिपक्व बुद्धि के कारण
    na | not | नहीं
    saḥ | he | वह
    paśyati | sees | देखता
    durmatiḥ | the misguided one | दुर्बुद्धि

- verse: 17
  speaker: Krishna
  lines:
    - यस्य नाहङ्कृतो भावो बुद्धिर्यस्य न लिप्यते
    - हत्वापि स इमाँल्लोकान्न हन्ति न निबध्यते
  en: >-
    One who is free of the feeling “I am the doer”, and whose understanding is untainted, does not kill even when he kills these people, and he is not bound.
  hi: >-
    जिसमें “मैं कर्ता हूँ” का भाव नहीं है और जिसकी बुद्धि लिप्त नहीं होती, वह इन लोगों को मारकर भी न मारता है और न बँधता है।
  words: |
    yasya | whose | जिसका
    na | not | नहीं
    ahaṅkṛtaḥ | shaped by ego | अहंकार से युक्त
    bhāvaḥ | disposition | भाव
    buddhiḥ | understanding | बुद्धि
    yasya | whose | जिसकी
    na | not | नहीं
    lipyate | is tainted | लिप्त होती
    hatvā | having killed | मारकर
    api | even | भी
    saḥ | he | वह
    imān | these | इन
    lokān | people | लोगों को
    na | not | न
    hanti | kills | मारता है
    na | nor | न
    nibadhyate | is bound | बँधता है

- verse: 18
  speaker: Krishna
  lines:
    - ज्ञानं ज्ञेयं परिज्ञाता त्रिविधा कर्मचोदना
    - करणं कर्म कर्तेति त्रिविधः कर्मसङ्ग्रहः
  en: >-
    Knowledge, the thing to be known and the knower are the threefold impulse to action. The instrument, the act and the doer are the three things that make up action.
  hi: >-
    ज्ञान, ज्ञेय और ज्ञाता—इन तीन से कर्म की प्रेरणा होती है। साधन, कर्म और कर्ता—इन तीन के मेल से कर्म बनता है।
  words: |
    jñānam | knowledge | ज्ञान
    jñeyam | the thing to be known | जानने योग्य वस्तु
    parijñātā | the knower | जानने वाला
    tri-vidhā | threefold | तीन प्रकार की
    karma-codanā | the impulse to action | कर्म की प्रेरणा
    karaṇam | the instrument | साधन
    karma | the act | कर्म
    kartā | the doer | कर्ता
    iti | thus | इस प्रकार
    tri-vidhaḥ | threefold | तीन प्रकार का
    karma-saṅgrahaḥ | the make-up of action | कर्म के अंगों का समूह

- verse: 19
  speaker: Krishna
  lines:
    - ज्ञानं कर्म च कर्ता च त्रिधैव गुणभेदतः
    - प्रोच्यते गुणसङ्ख्याने यथावच्छृणु तान्यपि
  en: >-
    In the teaching on the gunas, knowledge, action and the doer are each said to be of just three kinds, as the gunas differ. Hear about these too, as they are.
  hi: >-
    गुणों का विवेचन करने वाले शास्त्र में ज्ञान, कर्म और कर्ता गुणों के भेद से तीन-तीन प्रकार के ही कहे गए हैं। उन्हें भी ठीक-ठीक सुनो।
  words: |
    jñānam | knowledge | ज्ञान
    karma | action | कर्म
    ca | and | और
    kartā | the doer | कर्ता
    ca | and | और
    tridhā | of three kinds | तीन प्रकार का
    eva | just | ही
    guṇa-bhedataḥ | by the difference of gunas | गुणों के भेद से
    procyate | is said to be | कहा जाता है
    guṇa-saṅkhyāne | in the teaching on gunas | गुणों के विवेचन में
    yathāvat | as they are | ठीक-ठीक
    śṛṇu | hear | सुनो
    tāni | about these | उन्हें
    api | too | भी

- verse: 20
  speaker: Krishna
  lines:
    - सर्वभूतेषु येनैकं भावमव्ययमीक्षते
    - अविभक्तं विभक्तेषु तज्ज्ञानं विद्धि सात्त्विकम्
  en: >-
    The knowledge by which one sees a single changeless reality in all beings, undivided among the divided: know that knowledge to be sattvic.
  hi: >-
    जिस ज्ञान से मनुष्य अलग-अलग बँटे हुए सब प्राणियों में एक ही अविभक्त, अविनाशी सत्ता को देखता है, उस ज्ञान को सात्त्विक जानो।
  words: |
    sarva-bhūteṣu | in all beings | सब प्राणियों में
    yena | by which | जिससे
    ekam | a single | एक
    bhāvam | reality | सत्ता को
    avyayam | changeless | अविनाशी
    īkṣate | one sees | देखता है
    avibhaktam | undivided | अविभक्त
    vibhakteṣu | among the divided | बँटे हुओं में
    tat | that | उस
    jñānam | knowledge | ज्ञान को
    viddhi | know | जानो
    sāttvikam | to be sattvic | सात्त्विक

- verse: 21
  speaker: Krishna
  lines:
    - पृथक्त्वेन तु यज्ज्ञानं नानाभावान्पृथग्विधान्
    - वेत्ति सर्वेषु भूतेषु तज्ज्ञानं विद्धि राजसम्
  en: >-
    But the knowledge that finds in all beings many realities of different kinds, each separate from the rest: know that knowledge to be rajasic.
  hi: >-
    परंतु जो ज्ञान सब प्राणियों में भिन्न-भिन्न प्रकार की अनेक सत्ताओं को अलग-अलग जानता है, उस ज्ञान को राजस जानो।
  words: |
    pṛthaktvena | as separate | अलग-अलग रूप से
    tu | but | परंतु
    yat | which | जो
    jñānam | knowledge | ज्ञान
    nānā-bhāvān | many realities | अनेक सत्ताओं को
    pṛthak-vidhān | of different kinds | भिन्न-भिन्न प्रकार की
    vetti | knows | जानता है
    sarveṣu | in all | सब
    bhūteṣu | in beings | प्राणियों में
    tat | that | उस
    jñānam | knowledge | ज्ञान को
    viddhi | know | जानो
    rājasam | to be rajasic | राजस

- verse: 22
  speaker: Krishna
  lines:
    - यत्तु कृत्स्नवदेकस्मिन्कार्ये सक्तमहैतुकम्
    - अतत्त्वार्थवदल्पं च तत्तामसमुदाहृतम्
  en: >-
    And the knowledge that clings to one single thing as if it were the whole, that lacks reason, misses the truth and is narrow, is declared to be tamasic.
  hi: >-
    और जो ज्ञान किसी एक ही वस्तु को सब कुछ मानकर उसमें आसक्त रहता है, जो युक्तिहीन, वास्तविक अर्थ से रहित और तुच्छ है, वह तामस कहा गया है।
  words: |
    yat | which | जो
    tu | and | और
    kṛtsnavat | as if the whole | संपूर्ण की तरह
    ekasmin | to one single | एक ही
    kārye | to a created thing | उत्पन्न वस्तु में
    saktam | clinging | आसक्त
    ahaitukam | lacking reason | युक्तिहीन
    atattva-arthavat | missing the truth | वास्तविक अर्थ से रहित
    alpam | narrow | तुच्छ
    ca | and | और
    tat | that | वह
    tāmasam | tamasic | तामस
    udāhṛtam | is declared | कहा गया है

- verse: 23
  speaker: Krishna
  lines:
    - नियतं सङ्गरहितमरागद्वेषतः कृतम्
    - अफलप्रेप्सुना कर्म यत्तत्सात्त्विकमुच्यते
  en: >-
    An action that is prescribed and free of attachment, done without attraction or aversion by one who does not seek its fruit, is called sattvic.
  hi: >-
    जो कर्म नियत है, आसक्ति से रहित है और फल न चाहने वाले मनुष्य द्वारा बिना राग-द्वेष के किया गया है, वह सात्त्विक कहलाता है।
  words: |
    niyatam | prescribed | नियत
    saṅga-rahitam | free of attachment | आसक्ति से रहित
    arāga-dveṣataḥ | without attraction or aversion | बिना राग-द्वेष के
    kṛtam | done | किया गया
    aphala-prepsunā | by one not seeking fruit | फल न चाहने वाले द्वारा
    karma | action | कर्म
    yat | which | जो
    tat | that | वह
    sāttvikam | sattvic | सात्त्विक
    ucyate | is called | कहलाता है

- verse: 24
  speaker: Krishna
  lines:
    - यत्तु कामेप्सुना कर्म साहङ्कारेण वा पुनः
    - क्रियते बहुलायासं तद्राजसमुदाहृतम्
  en: >-
    But an action done with great strain by one who seeks to satisfy his desires, or again by one full of ego, is declared to be rajasic.
  hi: >-
    परंतु जो कर्म कामनाओं की पूर्ति चाहने वाले या फिर अहंकारी मनुष्य द्वारा बहुत परिश्रम से किया जाता है, वह राजस कहा गया है।
  words: |
    yat | which | जो
    tu | but | परंतु
    kāma-īpsunā | by one pursuing desires | कामनापूर्ति चाहने वाले द्वारा
    karma | action | कर्म
    sa-ahaṅkāreṇa | by one full of ego | अहंकारी द्वारा
    vā | or | या
    punaḥ | again | फिर
    kriyate | is done | किया जाता है
    bahula-āyāsam | with great strain | बहुत परिश्रम से
    tat | that | वह
    rājasam | rajasic | राजस
    udāhṛtam | is declared | कहा गया है

- verse: 25
  speaker: Krishna
  lines:
    - अनुबन्धं क्षयं हिंसामनवेक्ष्य च पौरुषम्
    - मोहादारभ्यते कर्म यत्तत्तामसमुच्यते
  en: >-
    An action undertaken out of delusion, without considering its consequences, the loss or harm it may bring, or one’s own ability, is called tamasic.
  hi: >-
    जो कर्म परिणाम, हानि, हिंसा और अपनी सामर्थ्य का विचार किए बिना मोहवश आरंभ किया जाता है, वह तामस कहलाता है।
  words: |
    anubandham | the consequence | परिणाम को
    kṣayam | loss | हानि को
    hiṃsām | harm | हिंसा को
    anavekṣya | without considering | विचारे बिना
    ca | and | और
    pauruṣam | one’s ability | सामर्थ्य को
    mohāt | out of delusion | मोह के कारण
    ārabhyate | is undertaken | आरंभ किया जाता है
    karma | action | कर्म
    yat | which | जो
    tat | that | वह
    tāmasam | tamasic | तामस
    ucyate | is called | कहलाता है

- verse: 26
  speaker: Krishna
  lines:
    - मुक्तसङ्गोऽनहंवादी धृत्युत्साहसमन्वितः
    - सिद्ध्यसिद्ध्योर्निर्विकारः कर्ता सात्त्विक उच्यते
  en: >-
    A doer who is free of attachment, who does not boast of himself, who is full of resolve and enthusiasm and unchanged by success or failure, is called sattvic.
  hi: >-
    जो कर्ता आसक्ति से मुक्त है, अहंकार के वचन नहीं बोलता, धैर्य और उत्साह से भरा है तथा सफलता और असफलता में निर्विकार रहता है, वह सात्त्विक कहलाता है।
  words: |
    mukta-saṅgaḥ | free of attachment | आसक्ति से मुक्त
    anaham-vādī | not boasting of himself | मैं-मैं न करने वाला
    dhṛti-utsāha-samanvitaḥ | full of resolve and enthusiasm | धैर्य और उत्साह से भरा
    siddhi-asiddhyoḥ | in success and failure | सफलता और असफलता में
    nirvikāraḥ | unchanged | निर्विकार
    kartā | a doer | कर्ता
    sāttvikaḥ | sattvic | सात्त्विक
    ucyate | is called | कहलाता है

- verse: 27
  speaker: Krishna
  lines:
    - रागी कर्मफलप्रेप्सुर्लुब्धो हिंसात्मकोऽशुचिः
    - हर्षशोकान्वितः कर्ता राजसः परिकीर्तितः
  en: >-
    A doer who is passionate, eager for the fruit of action, greedy, violent by nature, impure and swayed by joy and grief is declared to be rajasic.
  hi: >-
    जो कर्ता रागी, कर्मफल चाहने वाला, लोभी, हिंसक स्वभाव का और अपवित्र है तथा हर्ष-शोक से घिरा रहता है, वह राजस कहा गया है।
  words: |
    rāgī | passionate | राग से भरा
    karma-phala-prepsuḥ | eager for action’s fruit | कर्मफल चाहने वाला
    lubdhaḥ | greedy | लोभी
    hiṃsā-ātmakaḥ | violent by nature | हिंसक स्वभाव का
    aśuciḥ | impure | अपवित्र
    harṣa-śoka-anvitaḥ | swayed by joy and grief | हर्ष और शोक से घिरा
    kartā | a doer | कर्ता
    rājasaḥ | rajasic | राजस
    parikīrtitaḥ | is declared | कहा गया है

- verse: 28
  speaker: Krishna
  lines:
    - अयुक्तः प्राकृतः स्तब्धः शठो नैष्कृतिकोऽलसः
    - विषादी दीर्घसूत्री च कर्ता तामस उच्यते
  en: >-
    A doer who is undisciplined, coarse, stubborn, deceitful, malicious, lazy, despondent and given to putting things off is called tamasic.
  hi: >-
    जो कर्ता असंयमी, असंस्कृत, अकड़ा हुआ, धूर्त, दूसरों का बुरा करने वाला, आलसी, विषाद में डूबा और काम टालने वाला है, वह तामस कहलाता है।
  words: |
    ayuktaḥ | undisciplined | असंयमी
    prākṛtaḥ | coarse | असंस्कृत
    stabdhaḥ | stubborn | अकड़ा हुआ
    śaṭhaḥ | deceitful | धूर्त
    naiṣkṛtikaḥ | malicious | दूसरों का बुरा करने वाला
    alasaḥ | lazy | आलसी
    viṣādī | despondent | विषाद में डूबा
    dīrgha-sūtrī | putting things off | काम टालने वाला
    ca | and | और
    kartā | a doer | कर्ता
    tāmasaḥ | tamasic | तामस
    ucyate | is called | कहलाता है

- verse: 29
  speaker: Krishna
  lines:
    - बुद्धेर्भेदं धृतेश्चैव गुणतस्त्रिविधं शृणु
    - प्रोच्यमानमशेषेण पृथक्त्वेन धनञ्जय
  en: >-
    Now hear the threefold division of understanding, and of resolve too, according to the gunas, set out in full and one by one, O Dhananjaya.
  hi: >-
    हे धनंजय, अब गुणों के अनुसार बुद्धि का और धृति का भी तीन प्रकार का भेद सुनो, जो पूरी तरह और अलग-अलग बताया जा रहा है।
  words: |
    buddheḥ | of understanding | बुद्धि के
    bhedam | the division | भेद को
    dhṛteḥ | of resolve | धृति (धैर्य) के
    ca | and | और
    eva | too | भी
    guṇataḥ | according to the gunas | गुणों के अनुसार
    tri-vidham | threefold | तीन प्रकार के
    śṛṇu | hear | सुनो
    procyamānam | being set out | बताए जा रहे
    aśeṣeṇa | in full | पूरी तरह
    pṛthaktvena | one by one | अलग-अलग
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)

- verse: 30
  speaker: Krishna
  lines:
    - प्रवृत्तिं च निवृत्तिं च कार्याकार्ये भयाभये
    - बन्धं मोक्षं च या वेत्ति बुद्धिः सा पार्थ सात्त्विकी
  en: >-
    The understanding that knows when to act and when to refrain, what should and should not be done, what to fear and what not to fear, bondage and liberation, is sattvic, O Partha.
  hi: >-
    हे पार्थ, जो बुद्धि प्रवृत्ति और निवृत्ति को, कर्तव्य और अकर्तव्य को, भय और अभय को तथा बंधन और मोक्ष को जानती है, वह सात्त्विक है।
  words: |
    pravṛttim | engaging in action | कर्म में लगने को
    ca | and | और
    nivṛttim | refraining from action | कर्म से हटने को
    ca | and | और
    kārya-akārye | what to do and what not | कर्तव्य और अकर्तव्य को
    bhaya-abhaye | what to fear and what not | भय और अभय को
    bandham | bondage | बंधन को
    mokṣam | liberation | मोक्ष को
    ca | and | और
    yā | which | जो
    vetti | knows | जानती है
    buddhiḥ | understanding | बुद्धि
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sāttvikī | is sattvic | सात्त्विक है

- verse: 31
  speaker: Krishna
  lines:
    - यया धर्ममधर्मं च कार्यं चाकार्यमेव च
    - अयथावत्प्रजानाति बुद्धिः सा पार्थ राजसी
  en: >-
    The understanding by which one misjudges dharma and adharma, and what should and should not be done, is rajasic, O Partha.
  hi: >-
    हे पार्थ, जिस बुद्धि से मनुष्य धर्म और अधर्म को तथा कर्तव्य और अकर्तव्य को भी ठीक-ठीक नहीं जानता, वह बुद्धि राजस है।
  words: |
    yayā | by which | जिससे
    dharmam | dharma | धर्म को
    adharmam | adharma | अधर्म को
    ca | and | और
    kāryam | what should be done | कर्तव्य को
    ca | and | तथा
    akāryam | what should not be done | अकर्तव्य को
    eva | also | भी
    ca | and | और
    ayathāvat | incorrectly | गलत ढंग से
    prajānāti | one understands | जानता है
    buddhiḥ | understanding | बुद्धि
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    rājasī | is rajasic | राजस है

- verse: 32
  speaker: Krishna
  lines:
    - अधर्मं धर्ममिति या मन्यते तमसावृता
    - सर्वार्थान्विपरीतांश्च बुद्धिः सा पार्थ तामसी
  en: >-
    The understanding that is wrapped in darkness, that takes adharma for dharma and sees all things the wrong way round, is tamasic, O Partha.
  hi: >-
    हे पार्थ, अंधकार से ढकी हुई जो बुद्धि अधर्म को धर्म मानती है और सब बातों को उलटा समझती है, वह तामस है।
  words: |
    adharmam | adharma | अधर्म को
    dharmam | to be dharma | धर्म
    iti | thus | ऐसा
    yā | which | जो
    manyate | thinks | मानती है
    tamasā | in darkness | अंधकार से
    āvṛtā | wrapped | ढकी हुई
    sarva-arthān | all things | सब बातों को
    viparītān | the wrong way round | उलटा
    ca | and | और
    buddhiḥ | understanding | बुद्धि
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    tāmasī | is tamasic | तामस है

- verse: 33
  speaker: Krishna
  lines:
    - धृत्या यया धारयते मनःप्राणेन्द्रियक्रियाः
    - योगेनाव्यभिचारिण्या धृतिः सा पार्थ सात्त्विकी
  en: >-
    The unwavering resolve by which, through yoga, one holds steady the workings of the mind, the breath and the senses is sattvic, O Partha.
  hi: >-
    हे पार्थ, जिस अविचल धृति से मनुष्य योग के द्वारा मन, प्राण और इंद्रियों की क्रियाओं को थामे रखता है, वह धृति सात्त्विक है।
  words: |
    dhṛtyā | by the resolve | धृति से
    yayā | by which | जिस
    dhārayate | one holds steady | थामे रखता है
    manaḥ-prāṇa-indriya-kriyāḥ | workings of mind, breath and senses | मन, प्राण और इंद्रियों की क्रियाओं को
    yogena | through yoga | योग के द्वारा
    avyabhicāriṇyā | unwavering | अविचल
    dhṛtiḥ | resolve | धृति
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    sāttvikī | is sattvic | सात्त्विक है

- verse: 34
  speaker: Krishna
  lines:
    - यया तु धर्मकामार्थान्धृत्या धारयतेऽर्जुन
    - प्रसङ्गेन फलाकाङ्क्षी धृतिः सा पार्थ राजसी
  en: >-
    But the resolve by which one holds on to dharma, pleasure and wealth, O Arjuna, with strong attachment and longing for their fruits, is rajasic, O Partha.
  hi: >-
    परंतु हे अर्जुन, फल चाहने वाला मनुष्य जिस धृति से गहरी आसक्ति के साथ धर्म, काम और अर्थ को पकड़े रहता है, हे पार्थ, वह धृति राजस है।
  words: |
    yayā | by which | जिस
    tu | but | परंतु
    dharma-kāma-arthān | dharma, pleasure and wealth | धर्म, काम और अर्थ को
    dhṛtyā | by the resolve | धृति से
    dhārayate | one holds on to | पकड़े रहता है
    arjuna | O Arjuna | हे अर्जुन
    prasaṅgena | with strong attachment | गहरी आसक्ति से
    phala-ākāṅkṣī | longing for the fruits | फल चाहने वाला
    dhṛtiḥ | resolve | धृति
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    rājasī | is rajasic | राजस है

- verse: 35
  speaker: Krishna
  lines:
    - यया स्वप्नं भयं शोकं विषादं मदमेव च
    - न विमुञ्चति दुर्मेधा धृतिः सा पार्थ तामसी
  en: >-
    The resolve by which a foolish person will not let go of sleep, fear, grief, despondency and conceit is tamasic, O Partha.
  hi: >-
    हे पार्थ, जिस धृति के कारण दुर्बुद्धि मनुष्य नींद, भय, शोक, विषाद और मद को भी नहीं छोड़ता, वह धृति तामस है।
  words: |
    yayā | by which | जिससे
    svapnam | sleep | नींद को
    bhayam | fear | भय को
    śokam | grief | शोक को
    viṣādam | despondency | विषाद को
    madam | conceit | मद को
    eva | also | भी
    ca | and | और
    na | not | नहीं
    vimuñcati | lets go of | छोड़ता
    durmedhāḥ | a foolish person | दुर्बुद्धि मनुष्य
    dhṛtiḥ | resolve | धृति
    sā | that | वह
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    tāmasī | is tamasic | तामस है

- verse: 36
  speaker: Krishna
  lines:
    - सुखं त्विदानीं त्रिविधं शृणु मे भरतर्षभ
    - अभ्यासाद्रमते यत्र दुःखान्तं च निगच्छति
  en: >-
    And now hear from me, O best of the Bharatas, of the three kinds of happiness. There is a happiness in which one comes to delight through practice, and reaches the end of sorrow.
  hi: >-
    हे भरतश्रेष्ठ, अब तीन प्रकार के सुख के विषय में मुझसे सुनो। एक सुख वह है जिसमें मनुष्य अभ्यास से रमने लगता है और दुःख के अंत तक पहुँच जाता है।
  words: |
    sukham | happiness | सुख को
    tu | and | और
    idānīm | now | अब
    tri-vidham | of three kinds | तीन प्रकार के
    śṛṇu | hear | सुनो
    me | from me | मुझसे
    bharata-ṛṣabha | O best of Bharatas (Arjuna) | हे भरतश्रेष्ठ (अर्जुन)
    abhyāsāt | through practice | अभ्यास से
    ramate | one delights | रमता है
    yatra | in which | जिसमें
    duḥkha-antam | the end of sorrow | दुःख के अंत को
    ca | and | और
    nigacchati | reaches | प्राप्त होता है

- verse: 37
  speaker: Krishna
  lines:
    - यत्तदग्रे विषमिव परिणामेऽमृतोपमम्
    - तत्सुखं सात्त्विकं प्रोक्तमात्मबुद्धिप्रसादजम्
  en: >-
    That which is like poison at first but like nectar in the end, born of the serene clarity of one’s own understanding: that happiness is called sattvic.
  hi: >-
    जो आरंभ में विष जैसा लगता है, पर परिणाम में अमृत के समान होता है, अपनी बुद्धि की निर्मलता से उत्पन्न वह सुख सात्त्विक कहा गया है।
  words: |
    yat | which | जो
    tat | that | वह
    agre | at first | आरंभ में
    viṣam | poison | विष
    iva | like | जैसा
    pariṇāme | in the end | परिणाम में
    amṛta-upamam | like nectar | अमृत के समान
    tat | that | वह
    sukham | happiness | सुख
    sāttvikam | sattvic | सात्त्विक
    proktam | is called | कहा गया है
    ātma-buddhi-prasāda-jam | born of one’s own clear understanding | अपनी बुद्धि की निर्मलता से उत्पन्न

- verse: 38
  speaker: Krishna
  lines:
    - विषयेन्द्रियसंयोगाद्यत्तदग्रेऽमृतोपमम्
    - परिणामे विषमिव तत्सुखं राजसं स्मृतम्
  en: >-
    The happiness that comes from the contact of the senses with their objects, like nectar at first but like poison in the end, is held to be rajasic.
  hi: >-
    जो सुख विषयों और इंद्रियों के संयोग से होता है, जो आरंभ में अमृत के समान, पर परिणाम में विष जैसा होता है, वह राजस माना गया है।
  words: |
    viṣaya-indriya-saṃyogāt | from contact of senses with objects | विषयों और इंद्रियों के संयोग से
    yat | which | जो
    tat | that | वह
    agre | at first | आरंभ में
    amṛta-upamam | like nectar | अमृत के समान
    pariṇāme | in the end | परिणाम में
    viṣam | poison | विष
    iva | like | जैसा
    tat | that | वह
    sukham | happiness | सुख
    rājasam | rajasic | राजस
    smṛtam | is held to be | माना गया है

- verse: 39
  speaker: Krishna
  lines:
    - यदग्रे चानुबन्धे च सुखं मोहनमात्मनः
    - निद्रालस्यप्रमादोत्थं तत्तामसमुदाहृतम्
  en: >-
    The happiness that deludes one both at first and in what follows, arising from sleep, laziness and carelessness, is declared to be tamasic.
  hi: >-
    जो सुख आरंभ में और परिणाम में भी मनुष्य को मोह में डालता है तथा नींद, आलस्य और प्रमाद से उत्पन्न होता है, वह तामस कहा गया है।
  words: |
    yat | which | जो
    agre | at first | आरंभ में
    ca | both | और
    anubandhe | in what follows | परिणाम में
    ca | and | भी
    sukham | happiness | सुख
    mohanam | deluding | मोह में डालने वाला
    ātmanaḥ | of oneself | स्वयं को
    nidrā-ālasya-pramāda-uttham | arising from sleep, laziness and carelessness | नींद, आलस्य और प्रमाद से उत्पन्न
    tat | that | वह
    tāmasam | tamasic | तामस
    udāhṛtam | is declared | कहा गया है

- verse: 40
  speaker: Krishna
  lines:
    - न तदस्ति पृथिव्यां वा दिवि देवेषु वा पुनः
    - सत्त्वं प्रकृतिजैर्मुक्तं यदेभिः स्यात्त्रिभिर्गुणैः
  en: >-
    Nowhere on earth, nor even among the gods in heaven, could any being be free of these three gunas, which arise from nature.
  hi: >-
    पृथ्वी पर या फिर स्वर्ग में देवताओं के बीच भी ऐसा कोई प्राणी नहीं है जो प्रकृति से उत्पन्न इन तीन गुणों से मुक्त हो।
  words: |
    na | not | नहीं
    tat | that | वह
    asti | there is | है
    pṛthivyām | on earth | पृथ्वी पर
    vā | either | या
    divi | in heaven | स्वर्ग में
    deveṣu | among the gods | देवताओं में
    vā | or | या
    punaḥ | again | फिर
    sattvam | being | प्राणी
    prakṛti-jaiḥ | born of nature | प्रकृति से उत्पन्न
    muktam | free | मुक्त
    yat | which | जो
    ebhiḥ | from these | इन
    syāt | could be | हो
    tribhiḥ | three | तीन
    guṇaiḥ | from the gunas | गुणों से

- verse: 41
  speaker: Krishna
  lines:
    - ब्राह्मणक्षत्रियविशां शूद्राणां च परन्तप
    - कर्माणि प्रविभक्तानि स्वभावप्रभवैर्गुणैः
  en: >-
    The work of brahmins, kshatriyas, vaishyas and shudras, O scorcher of foes, is apportioned according to the gunas that arise from their own nature.
  hi: >-
    हे परंतप, ब्राह्मणों, क्षत्रियों, वैश्यों और शूद्रों के कर्म उनके स्वभाव से उत्पन्न गुणों के अनुसार बाँटे गए हैं।
  words: |
    brāhmaṇa-kṣatriya-viśām | of brahmins, kshatriyas and vaishyas | ब्राह्मणों, क्षत्रियों और वैश्यों के
    śūdrāṇām | of shudras | शूद्रों के
    ca | and | और
    parantapa | O scorcher of foes (Arjuna) | हे परंतप (अर्जुन)
    karmāṇi | the kinds of work | कर्म
    pravibhaktāni | are apportioned | बाँटे गए हैं
    svabhāva-prabhavaiḥ | arising from their own nature | स्वभाव से उत्पन्न
    guṇaiḥ | by the gunas | गुणों के द्वारा

- verse: 42
  speaker: Krishna
  lines:
    - शमो दमस्तपः शौचं क्षान्तिरार्जवमेव च
    - ज्ञानं विज्ञानमास्तिक्यं ब्रह्मकर्म स्वभावजम्
  en: >-
    Calm, self-restraint, austerity, purity, patience and uprightness, knowledge, realisation and religious faith are the work that comes naturally to a brahmin.
  hi: >-
    मन की शांति, इंद्रिय-संयम, तप, पवित्रता, क्षमा और सरलता तथा ज्ञान, विज्ञान और आस्तिकता—ये ब्राह्मण के स्वाभाविक कर्म हैं।
  words: |
    śamaḥ | calm | मन की शांति
    damaḥ | self-restraint | इंद्रिय-संयम
    tapaḥ | austerity | तप
    śaucam | purity | पवित्रता
    kṣāntiḥ | patience | क्षमा
    ārjavam | uprightness | सरलता
    eva | also | भी
    ca | and | और
    jñānam | knowledge | ज्ञान
    vijñānam | realisation | विज्ञान (अनुभव)
    āstikyam | religious faith | आस्तिकता
    brahma-karma | the work of a brahmin | ब्राह्मण का कर्म
    svabhāva-jam | born of his own nature | स्वभाव से उत्पन्न

- verse: 43
  speaker: Krishna
  lines:
    - शौर्यं तेजो धृतिर्दाक्ष्यं युद्धे चाप्यपलायनम्
    - दानमीश्वरभावश्च क्षात्रं कर्म स्वभावजम्
  en: >-
    Valour, vigour, resolve, skill, not fleeing in battle, giving and leadership are the work that comes naturally to a kshatriya.
  hi: >-
    शूरवीरता, तेज, धैर्य, दक्षता, युद्ध में भी न भागना, दान और शासन करने का भाव—ये क्षत्रिय के स्वाभाविक कर्म हैं।
  words: |
    śauryam | valour | शूरवीरता
    tejaḥ | vigour | तेज
    dhṛtiḥ | resolve | धैर्य
    dākṣyam | skill | दक्षता
    yuddhe | in battle | युद्ध में
    ca | and | और
    api | also | भी
    apalāyanam | not fleeing | न भागना
    dānam | giving | दान
    īśvara-bhāvaḥ | leadership | शासन करने का भाव
    ca | and | और
    kṣātram | of a kshatriya | क्षत्रिय का
    karma | the work | कर्म
    svabhāva-jam | born of his own nature | स्वभाव से उत्पन्न

- verse: 44
  speaker: Krishna
  lines:
    - कृषिगौरक्ष्यवाणिज्यं वैश्यकर्म स्वभावजम्
    - परिचर्यात्मकं कर्म शूद्रस्यापि स्वभावजम्
  en: >-
    Farming, tending cattle and trade are the work that comes naturally to a vaishya. Likewise, the work of service comes naturally to a shudra.
  hi: >-
    खेती, गोपालन और व्यापार वैश्य के स्वाभाविक कर्म हैं। इसी प्रकार सेवा करना शूद्र का स्वाभाविक कर्म है।
  words: |
    kṛṣi-gaurakṣya-vāṇijyam | farming, tending cattle and trade | खेती, गोपालन और व्यापार
    vaiśya-karma | the work of a vaishya | वैश्य का कर्म
    svabhāva-jam | born of his own nature | स्वभाव से उत्पन्न
    paricaryā-ātmakam | consisting of service | सेवारूप
    karma | work | कर्म
    śūdrasya | of a shudra | शूद्र का
    api | likewise | भी
    svabhāva-jam | born of his own nature | स्वभाव से उत्पन्न

- verse: 45
  speaker: Krishna
  lines:
    - स्वे स्वे कर्मण्यभिरतः संसिद्धिं लभते नरः
    - स्वकर्मनिरतः सिद्धिं यथा विन्दति तच्छृणु
  en: >-
    Each person attains perfection by being devoted to his own work. Hear how one who is devoted to his own work finds perfection.
  hi: >-
    अपने-अपने कर्म में लगा हुआ मनुष्य पूर्ण सिद्धि पा लेता है। अपने कर्म में लगा मनुष्य जिस प्रकार सिद्धि पाता है, वह सुनो।
  words: |
    sve | to his own | अपने
    sve | each to his own | अपने
    karmaṇi | to work | कर्म में
    abhirataḥ | devoted | लगा हुआ
    saṃsiddhim | perfection | पूर्ण सिद्धि को
    labhate | attains | पाता है
    naraḥ | a person | मनुष्य
    sva-karma-nirataḥ | devoted to his own work | अपने कर्म में लगा हुआ
    siddhim | perfection | सिद्धि को
    yathā | how | जिस प्रकार
    vindati | he finds | पाता है
    tat | that | वह
    śṛṇu | hear | सुनो

- verse: 46
  speaker: Krishna
  lines:
    - यतः प्रवृत्तिर्भूतानां येन सर्वमिदं ततम्
    - स्वकर्मणा तमभ्यर्च्य सिद्धिं विन्दति मानवः
  en: >-
    A person finds perfection by worshipping, through his own work, the one from whom beings come forth and by whom all this is pervaded.
  hi: >-
    जिससे प्राणियों की उत्पत्ति होती है और जिससे यह सब व्याप्त है, अपने कर्म से उसकी पूजा करके मनुष्य सिद्धि पा लेता है।
  words: |
    yataḥ | from whom | जिससे
    pravṛttiḥ | the coming forth | उत्पत्ति
    bhūtānām | of beings | प्राणियों की
    yena | by whom | जिससे
    sarvam | all | सब
    idam | this | यह
    tatam | is pervaded | व्याप्त है
    sva-karmaṇā | through his own work | अपने कर्म से
    tam | him | उसको
    abhyarcya | worshipping | पूजकर
    siddhim | perfection | सिद्धि को
    vindati | finds | पाता है
    mānavaḥ | a person | मनुष्य

- verse: 47
  speaker: Krishna
  lines:
    - श्रेयान्स्वधर्मो विगुणः परधर्मात्स्वनुष्ठितात्
    - स्वभावनियतं कर्म कुर्वन्नाप्नोति किल्बिषम्
  en: >-
    One’s own dharma, though imperfect, is better than another’s dharma well performed. Doing the work set by one’s own nature, one incurs no sin.
  hi: >-
    भली-भाँति निभाए गए पराए धर्म से अपना धर्म श्रेष्ठ है, चाहे उसमें कमी ही हो। स्वभाव से नियत कर्म करता हुआ मनुष्य पाप का भागी नहीं होता।
  words: |
    śreyān | is better | श्रेष्ठ है
    sva-dharmaḥ | one’s own dharma | अपना धर्म
    viguṇaḥ | though imperfect | कमी वाला भी
    para-dharmāt | than another’s dharma | पराए धर्म से
    su-anuṣṭhitāt | well performed | भली-भाँति निभाए गए
    svabhāva-niyatam | set by one’s own nature | स्वभाव से नियत
    karma | work | कर्म
    kurvan | doing | करता हुआ
    na | not | नहीं
    āpnoti | one incurs | प्राप्त होता
    kilbiṣam | sin | पाप को

- verse: 48
  speaker: Krishna
  lines:
    - सहजं कर्म कौन्तेय सदोषमपि न त्यजेत्
    - सर्वारम्भा हि दोषेण धूमेनाग्निरिवावृताः
  en: >-
    One should not give up the work one is born to, O son of Kunti, even if it has faults, for all undertakings are wrapped in fault as fire is in smoke.
  hi: >-
    हे कुंतीपुत्र, अपना सहज कर्म दोषयुक्त हो तो भी उसे नहीं छोड़ना चाहिए, क्योंकि सभी कर्म दोष से वैसे ही घिरे रहते हैं जैसे आग धुएँ से।
  words: |
    saha-jam | that one is born to | जन्म के साथ मिले
    karma | the work | कर्म को
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    sa-doṣam | having faults | दोषयुक्त
    api | even if | होने पर भी
    na | not | नहीं
    tyajet | one should give up | छोड़ना चाहिए
    sarva-ārambhāḥ | all undertakings | सभी कर्म
    hi | for | क्योंकि
    doṣeṇa | by fault | दोष से
    dhūmena | by smoke | धुएँ से
    agniḥ | fire | आग
    iva | as | की तरह
    āvṛtāḥ | are wrapped | घिरे हुए हैं

- verse: 49
  speaker: Krishna
  lines:
    - असक्तबुद्धिः सर्वत्र जितात्मा विगतस्पृहः
    - नैष्कर्म्यसिद्धिं परमां संन्यासेनाधिगच्छति
  en: >-
    One whose understanding is unattached everywhere, who has mastered himself and whose longing has gone, attains through renunciation the supreme perfection of freedom from action.
  hi: >-
    जिसकी बुद्धि सब जगह अनासक्त है, जिसने मन को जीत लिया है और जिसकी लालसा मिट गई है, वह संन्यास के द्वारा निष्कर्मता की परम सिद्धि पाता है।
  words: |
    asakta-buddhiḥ | with unattached understanding | अनासक्त बुद्धि वाला
    sarvatra | everywhere | सब जगह
    jita-ātmā | who has mastered himself | मन को जीत चुका
    vigata-spṛhaḥ | whose longing has gone | लालसा से रहित
    naiṣkarmya-siddhim | the perfection of freedom from action | निष्कर्मता की सिद्धि को
    paramām | supreme | परम
    saṃnyāsena | through renunciation | संन्यास के द्वारा
    adhigacchati | attains | पाता है

- verse: 50
  speaker: Krishna
  lines:
    - सिद्धिं प्राप्तो यथा ब्रह्म तथाप्नोति निबोध मे
    - समासेनैव कौन्तेय निष्ठा ज्ञानस्य या परा
  en: >-
    Learn from me in brief, O son of Kunti, how one who has reached perfection attains Brahman, which is the very summit of knowledge.
  hi: >-
    हे कुंतीपुत्र, सिद्धि पा चुका मनुष्य जिस प्रकार ब्रह्म को प्राप्त करता है, जो ज्ञान की परम निष्ठा है, वह मुझसे संक्षेप में ही समझो।
  words: |
    siddhim | perfection | सिद्धि को
    prāptaḥ | one who has reached | पा चुका मनुष्य
    yathā | how | जिस प्रकार
    brahma | Brahman | ब्रह्म को
    tathā | that way | उस प्रकार
    āpnoti | attains | प्राप्त करता है
    nibodha | learn | समझो
    me | from me | मुझसे
    samāsena | in brief | संक्षेप में
    eva | just | ही
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    niṣṭhā | culmination | निष्ठा (अंतिम स्थिति)
    jñānasya | of knowledge | ज्ञान की
    yā | which is | जो
    parā | the highest | परम

- verse: 51
  speaker: Krishna
  lines:
    - बुद्ध्या विशुद्धया युक्तो धृत्यात्मानं नियम्य च
    - शब्दादीन्विषयांस्त्यक्त्वा रागद्वेषौ व्युदस्य च
  en: >-
    Joined with a pure understanding, one controls oneself with resolve, gives up sound and the other sense objects, and casts off attraction and aversion.
  hi: >-
    विशुद्ध बुद्धि से युक्त मनुष्य धैर्य से अपने को वश में करता है, शब्द आदि विषयों को त्याग देता है और राग-द्वेष को दूर कर देता है।
  words: |
    buddhyā | with understanding | बुद्धि से
    viśuddhayā | pure | विशुद्ध
    yuktaḥ | joined | युक्त
    dhṛtyā | with resolve | धैर्य से
    ātmānam | oneself | अपने को
    niyamya | controlling | वश में करके
    ca | and | और
    śabda-ādīn | sound and the rest | शब्द आदि
    viṣayān | sense objects | विषयों को
    tyaktvā | giving up | त्यागकर
    rāga-dveṣau | attraction and aversion | राग और द्वेष को
    vyudasya | casting off | दूर करके
    ca | and | और

- verse: 52
  speaker: Krishna
  lines:
    - विविक्तसेवी लघ्वाशी यतवाक्कायमानसः
    - ध्यानयोगपरो नित्यं वैराग्यं समुपाश्रितः
  en: >-
    One lives in solitude, eats lightly and restrains speech, body and mind, always intent on the yoga of meditation and taking refuge in dispassion.
  hi: >-
    वह एकांत में रहता है, हल्का भोजन करता है, वाणी, शरीर और मन को वश में रखता है, सदा ध्यानयोग में तत्पर रहता है और वैराग्य का आश्रय लेता है।
  words: |
    vivikta-sevī | living in solitude | एकांत में रहने वाला
    laghu-āśī | eating lightly | हल्का भोजन करने वाला
    yata-vāk-kāya-mānasaḥ | with speech, body and mind restrained | संयत वाणी, शरीर और मन वाला
    dhyāna-yoga-paraḥ | intent on the yoga of meditation | ध्यानयोग में तत्पर
    nityam | always | सदा
    vairāgyam | in dispassion | वैराग्य का
    samupāśritaḥ | taking refuge | आश्रय लिए हुए

- verse: 53
  speaker: Krishna
  lines:
    - अहङ्कारं बलं दर्पं कामं क्रोधं परिग्रहम्
    - विमुच्य निर्ममः शान्तो ब्रह्मभूयाय कल्पते
  en: >-
    Letting go of ego, force, arrogance, desire, anger and possessions, calling nothing “mine” and at peace, one is fit to become Brahman.
  hi: >-
    अहंकार, बल, घमंड, कामना, क्रोध और संग्रह को छोड़कर ममतारहित और शांत हुआ मनुष्य ब्रह्मरूप होने के योग्य हो जाता है।
  words: |
    ahaṅkāram | ego | अहंकार को
    balam | force | बल को
    darpam | arrogance | घमंड को
    kāmam | desire | कामना को
    krodham | anger | क्रोध को
    parigraham | possessions | संग्रह को
    vimucya | letting go of | छोड़कर
    nirmamaḥ | calling nothing “mine” | ममतारहित
    śāntaḥ | at peace | शांत
    brahma-bhūyāya | for becoming Brahman | ब्रह्मरूप होने के लिए
    kalpate | one is fit | योग्य हो जाता है

- verse: 54
  speaker: Krishna
  lines:
    - ब्रह्मभूतः प्रसन्नात्मा न शोचति न काङ्क्षति
    - समः सर्वेषु भूतेषु मद्भक्तिं लभते पराम्
  en: >-
    One who has become Brahman is serene in mind, and does not grieve or crave. He regards all beings alike, and gains the highest devotion to me.
  hi: >-
    ब्रह्मरूप हुआ, प्रसन्न मन वाला वह न शोक करता है, न कुछ चाहता है। सब प्राणियों में समभाव रखता हुआ वह मेरी परम भक्ति पाता है।
  words: |
    brahma-bhūtaḥ | having become Brahman | ब्रह्मरूप हुआ
    prasanna-ātmā | serene in mind | प्रसन्न मन वाला
    na | neither | न
    śocati | he grieves | शोक करता है
    na | nor | न
    kāṅkṣati | craves | इच्छा करता है
    samaḥ | the same | समभाव वाला
    sarveṣu | towards all | सब
    bhūteṣu | towards beings | प्राणियों में
    mat-bhaktim | devotion to me | मेरी भक्ति को
    labhate | he attains | पाता है
    parām | supreme | परम

- verse: 55
  speaker: Krishna
  lines:
    - भक्त्या मामभिजानाति यावान्यश्चास्मि तत्त्वतः
    - ततो मां तत्त्वतो ज्ञात्वा विशते तदनन्तरम्
  en: >-
    Through devotion he comes to know me, how great I am and who I am in truth. Then, knowing me in truth, he enters into me at once.
  hi: >-
    भक्ति के द्वारा वह मुझे यथार्थ रूप में जान लेता है कि मैं कितना महान हूँ और कौन हूँ। फिर मुझे यथार्थ रूप में जानकर वह तत्काल मुझमें प्रवेश कर जाता है।
  words: |
    bhaktyā | through devotion | भक्ति से
    mām | me | मुझे
    abhijānāti | he comes to know | जान लेता है
    yāvān | how great | जितना
    yaḥ | who | जो
    ca | and | और
    asmi | I am | मैं हूँ
    tattvataḥ | in truth | तत्त्व से
    tataḥ | then | फिर
    mām | me | मुझे
    tattvataḥ | in truth | तत्त्व से
    jñātvā | knowing | जानकर
    viśate | he enters | प्रवेश कर जाता है
    tat-anantaram | at once | उसके तुरंत बाद

- verse: 56
  speaker: Krishna
  lines:
    - सर्वकर्माण्यपि सदा कुर्वाणो मद्व्यपाश्रयः
    - मत्प्रसादादवाप्नोति शाश्वतं पदमव्ययम्
  en: >-
    Though always performing every kind of action, one who takes refuge in me attains, by my grace, the eternal, changeless state.
  hi: >-
    मेरा आश्रय लेने वाला सदा सब कर्म करता हुआ भी मेरी कृपा से शाश्वत, अविनाशी पद पा लेता है।
  words: |
    sarva-karmāṇi | all actions | सब कर्मों को
    api | though | भी
    sadā | always | सदा
    kurvāṇaḥ | performing | करता हुआ
    mat-vyapāśrayaḥ | one whose refuge I am | मेरा आश्रय लेने वाला
    mat-prasādāt | by my grace | मेरी कृपा से
    avāpnoti | attains | पा लेता है
    śāśvatam | the eternal | शाश्वत
    padam | state | पद को
    avyayam | changeless | अविनाशी

- verse: 57
  speaker: Krishna
  lines:
    - चेतसा सर्वकर्माणि मयि संन्यस्य मत्परः
    - बुद्धियोगमुपाश्रित्य मच्चित्तः सततं भव
  en: >-
    In your heart give over all actions to me. Hold me as the highest, rely on the yoga of understanding, and keep your mind on me always.
  hi: >-
    मन से सब कर्म मुझे सौंपकर, मुझे ही परम लक्ष्य मानकर और बुद्धियोग का आश्रय लेकर निरंतर मुझमें चित्त लगाए रहो।
  words: |
    cetasā | with the heart | मन से
    sarva-karmāṇi | all actions | सब कर्मों को
    mayi | to me | मुझमें
    saṃnyasya | giving over | अर्पित करके
    mat-paraḥ | holding me as the highest | मुझे परम मानने वाले
    buddhi-yogam | the yoga of understanding | बुद्धियोग का
    upāśritya | relying on | आश्रय लेकर
    mat-cittaḥ | with your mind on me | मुझमें चित्त लगाने वाले
    satatam | always | निरंतर
    bhava | be | बनो

- verse: 58
  speaker: Krishna
  lines:
    - मच्चित्तः सर्वदुर्गाणि मत्प्रसादात्तरिष्यसि
    - अथ चेत्त्वमहङ्कारान्न श्रोष्यसि विनङ्क्ष्यसि
  en: >-
    Keep your mind on me, and by my grace you will come through every difficulty. But if ego keeps you from listening, you will perish.
  hi: >-
    मुझमें चित्त लगाकर तुम मेरी कृपा से सब कठिनाइयों को पार कर जाओगे। परंतु यदि अहंकार के कारण नहीं सुनोगे, तो नष्ट हो जाओगे।
  words: |
    mat-cittaḥ | with your mind on me | मुझमें चित्त लगाए हुए
    sarva-durgāṇi | all difficulties | सब कठिनाइयों को
    mat-prasādāt | by my grace | मेरी कृपा से
    tariṣyasi | you will cross over | पार कर जाओगे
    atha | but | परंतु
    cet | if | यदि
    tvam | you | तुम
    ahaṅkārāt | out of ego | अहंकार के कारण
    na | not | नहीं
    śroṣyasi | will listen | सुनोगे
    vinaṅkṣyasi | you will perish | नष्ट हो जाओगे

- verse: 59
  speaker: Krishna
  lines:
    - यदहङ्कारमाश्रित्य न योत्स्य इति मन्यसे
    - मिथ्यैष व्यवसायस्ते प्रकृतिस्त्वां नियोक्ष्यति
  en: >-
    If, clinging to ego, you think, “I will not fight,” this decision of yours is in vain. Your nature will compel you.
  hi: >-
    अहंकार का आश्रय लेकर तुम जो यह मान रहे हो कि “मैं युद्ध नहीं करूँगा”, तुम्हारा यह निश्चय मिथ्या है। तुम्हारी प्रकृति तुम्हें उसमें लगा देगी।
  words: |
    yat | if | जो
    ahaṅkāram | ego | अहंकार का
    āśritya | clinging to | आश्रय लेकर
    na | not | नहीं
    yotsye | I will fight | युद्ध करूँगा
    iti | thus | ऐसा
    manyase | you think | मानते हो
    mithyā | in vain | मिथ्या
    eṣaḥ | this | यह
    vyavasāyaḥ | decision | निश्चय
    te | of yours | तुम्हारा
    prakṛtiḥ | nature | प्रकृति
    tvām | you | तुम्हें
    niyokṣyati | will compel | लगा देगी

- verse: 60
  speaker: Krishna
  lines:
    - स्वभावजेन कौन्तेय निबद्धः स्वेन कर्मणा
    - कर्तुं नेच्छसि यन्मोहात्करिष्यस्यवशोऽपि तत्
  en: >-
    You are bound by your own action, born of your nature, O son of Kunti. What in your delusion you do not wish to do, you will do even against your will.
  hi: >-
    हे कुंतीपुत्र, मोह के कारण तुम जिसे करना नहीं चाहते, उसे भी अपने स्वभाव से उत्पन्न कर्म से बँधे हुए विवश होकर करोगे।
  words: |
    svabhāva-jena | born of your nature | स्वभाव से उत्पन्न
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    nibaddhaḥ | bound | बँधे हुए
    svena | by your own | अपने
    karmaṇā | by action | कर्म से
    kartum | to do | करना
    na | not | नहीं
    icchasi | you wish | चाहते हो
    yat | what | जिसे
    mohāt | out of delusion | मोह के कारण
    kariṣyasi | you will do | करोगे
    avaśaḥ | against your will | विवश होकर
    api | even | भी
    tat | that | उसे

- verse: 61
  speaker: Krishna
  lines:
    - ईश्वरः सर्वभूतानां हृद्देशेऽर्जुन तिष्ठति
    - भ्रामयन्सर्वभूतानि यन्त्रारूढानि मायया
  en: >-
    In the heart of every being, O Arjuna, lives the Lord. By his maya he turns all beings round and round, as if they rode on a machine.
  hi: >-
    हे अर्जुन, ईश्वर सब प्राणियों के हृदय में रहता है और अपनी माया से सब प्राणियों को ऐसे घुमाता है मानो वे किसी यंत्र पर चढ़े हों।
  words: |
    īśvaraḥ | the Lord | ईश्वर
    sarva-bhūtānām | of all beings | सब प्राणियों के
    hṛt-deśe | in the heart’s region | हृदय-प्रदेश में
    arjuna | O Arjuna | हे अर्जुन
    tiṣṭhati | dwells | रहता है
    bhrāmayan | causing to revolve | घुमाता हुआ
    sarva-bhūtāni | all beings | सब प्राणियों को
    yantra-ārūḍhāni | mounted on a machine | यंत्र पर चढ़े हुए
    māyayā | by maya | माया से

- verse: 62
  speaker: Krishna
  lines:
    - तमेव शरणं गच्छ सर्वभावेन भारत
    - तत्प्रसादात्परां शान्तिं स्थानं प्राप्स्यसि शाश्वतम्
  en: >-
    Take refuge in him alone with your whole being, O Bharata. Through his grace you will find the highest peace and an everlasting home.
  hi: >-
    हे भारत, पूरे भाव से उसी की शरण में जाओ। उसकी कृपा से तुम परम शांति और शाश्वत धाम पाओगे।
  words: |
    tam | to him | उसकी
    eva | alone | ही
    śaraṇam | for refuge | शरण में
    gaccha | go | जाओ
    sarva-bhāvena | with your whole being | पूरे भाव से
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
    tat-prasādāt | by his grace | उसकी कृपा से
    parām | supreme | परम
    śāntim | peace | शांति को
    sthānam | the abode | धाम को
    prāpsyasi | you will attain | पाओगे
    śāśvatam | eternal | शाश्वत

- verse: 63
  speaker: Krishna
  lines:
    - इति ते ज्ञानमाख्यातं गुह्याद्गुह्यतरं मया
    - विमृश्यैतदशेषेण यथेच्छसि तथा कुरु
  en: >-
    Thus I have taught you a knowledge more secret than any secret. Reflect on it fully, and then do as you wish.
  hi: >-
    इस प्रकार मैंने तुम्हें गोपनीय से भी अधिक गोपनीय ज्ञान बता दिया। इस पर पूरी तरह विचार करके जैसा चाहो, वैसा करो।
  words: |
    iti | so | इस प्रकार
    te | to you | तुम्हें
    jñānam | knowledge | ज्ञान
    ākhyātam | has been told | बताया गया
    guhyāt | than any secret | गोपनीय से
    guhyataram | more secret | अधिक गोपनीय
    mayā | by me | मेरे द्वारा
    vimṛśya | having reflected on | विचार करके
    etat | this | इस पर
    aśeṣeṇa | fully | पूरी तरह
    yathā | as | जैसा
    icchasi | you wish | चाहते हो
    tathā | so | वैसा
    kuru | do | करो

- verse: 64
  speaker: Krishna
  lines:
    - सर्वगुह्यतमं भूयः शृणु मे परमं वचः
    - इष्टोऽसि मे दृढमिति ततो वक्ष्यामि ते हितम्
  en: >-
    Hear once more my supreme word, the most secret of all. You are deeply loved by me, and so I will tell you what is for your good.
  hi: >-
    सबसे अधिक गोपनीय मेरा परम वचन फिर से सुनो। तुम मुझे अत्यंत प्रिय हो, इसलिए मैं तुम्हारे हित की बात कहूँगा।
  words: |
    sarva-guhyatamam | the most secret of all | सबसे अधिक गोपनीय
    bhūyaḥ | once more | फिर से
    śṛṇu | hear | सुनो
    me | my | मेरे
    paramam | supreme | परम
    vacaḥ | word | वचन को
    iṣṭaḥ | loved | प्रिय
    asi | you are | हो
    me | by me | मुझे
    dṛḍham | deeply | अत्यंत
    iti | because | इस कारण
    tataḥ | therefore | इसलिए
    vakṣyāmi | I will tell | कहूँगा
    te | your | तुम्हारे
    hitam | good | हित की बात

- verse: 65
  speaker: Krishna
  lines:
    - मन्मना भव मद्भक्तो मद्याजी मां नमस्कुरु
    - मामेवैष्यसि सत्यं ते प्रतिजाने प्रियोऽसि मे
  en: >-
    Keep your mind on me, be my devotee, worship me and bow to me. You will surely come to me. I promise you this in truth, for you are dear to me.
  hi: >-
    मुझमें मन लगाओ, मेरे भक्त बनो, मेरा पूजन करो और मुझे प्रणाम करो। तुम मुझे ही पाओगे। मैं तुमसे यह सच्ची प्रतिज्ञा करता हूँ, क्योंकि तुम मुझे प्रिय हो।
  words: |
    mat-manāḥ | with your mind on me | मुझमें मन लगाने वाले
    bhava | be | बनो
    mat-bhaktaḥ | my devotee | मेरे भक्त
    mat-yājī | my worshipper | मेरा पूजन करने वाले
    mām | to me | मुझे
    namaskuru | bow | प्रणाम करो
    mām | to me | मुझे
    eva | surely | ही
    eṣyasi | you will come | पाओगे
    satyam | in truth | सच्ची
    te | to you | तुमसे
    pratijāne | I promise | प्रतिज्ञा करता हूँ
    priyaḥ | dear | प्रिय
    asi | you are | हो
    me | to me | मुझे

- verse: 66
  speaker: Krishna
  lines:
    - सर्वधर्मान्परित्यज्य मामेकं शरणं व्रज
    - अहं त्वा सर्वपापेभ्यो मोक्षयिष्यामि मा शुचः
  en: >-
    Let go of all dharmas and seek your refuge only in me. I will free you from all sins. Do not grieve.
  hi: >-
    सब धर्मों को छोड़कर एक मेरी ही शरण में आ जाओ। मैं तुम्हें सब पापों से मुक्त कर दूँगा, शोक मत करो।
  words: |
    sarva-dharmān | all dharmas | सब धर्मों को
    parityajya | letting go of | छोड़कर
    mām | to me | मेरी
    ekam | alone | एक ही
    śaraṇam | for refuge | शरण में
    vraja | come | आ जाओ
    aham | I | मैं
    tvā | you | तुम्हें
    sarva-pāpebhyaḥ | from all sins | सब पापों से
    mokṣayiṣyāmi | will free | मुक्त कर दूँगा
    mā | do not | मत
    śucaḥ | grieve | शोक करो

- verse: 67
  speaker: Krishna
  lines:
    - इदं ते नातपस्काय नाभक्ताय कदाचन
    - न चाशुश्रूषवे वाच्यं न च मां योऽभ्यसूयति
  en: >-
    You must never tell this to one who is without austerity or without devotion, nor to one who does not wish to listen, nor to one who finds fault with me.
  hi: >-
    यह बात तुम्हें कभी न तपरहित मनुष्य से कहनी चाहिए, न भक्तिरहित से, न उससे जो सुनना नहीं चाहता और न उससे जो मुझमें दोष खोजता है।
  words: |
    idam | this | यह
    te | by you | तुम्हें
    na | not | न
    atapaskāya | to one without austerity | तपरहित से
    na | nor | न
    abhaktāya | to one without devotion | भक्तिरहित से
    kadācana | ever | कभी
    na | nor | न
    ca | and | और
    aśuśrūṣave | to one unwilling to listen | सुनना न चाहने वाले से
    vācyam | is to be told | कहना चाहिए
    na | nor | न
    ca | and | और
    mām | with me | मुझमें
    yaḥ | who | जो
    abhyasūyati | finds fault | दोष खोजता है

- verse: 68
  speaker: Krishna
  lines:
    - य इमं परमं गुह्यं मद्भक्तेष्वभिधास्यति
    - भक्तिं मयि परां कृत्वा मामेवैष्यत्यसंशयः
  en: >-
    Whoever teaches this supreme secret among my devotees, offering me the highest devotion, will surely come to me. Of this there is no doubt.
  hi: >-
    जो मुझमें परम भक्ति रखकर यह परम रहस्य मेरे भक्तों में कहेगा, वह मुझे ही प्राप्त होगा, इसमें संदेह नहीं।
  words: |
    yaḥ | who | जो
    imam | this | इस
    paramam | supreme | परम
    guhyam | secret | रहस्य को
    mat-bhakteṣu | among my devotees | मेरे भक्तों में
    abhidhāsyati | will teach | कहेगा
    bhaktim | devotion | भक्ति
    mayi | to me | मुझमें
    parām | the highest | परम
    kṛtvā | offering | करके
    mām | to me | मुझे
    eva | surely | ही
    eṣyati | will come | प्राप्त होगा
    asaṃśayaḥ | without doubt | निःसंदेह

- verse: 69
  speaker: Krishna
  lines:
    - न च तस्मान्मनुष्येषु कश्चिन्मे प्रियकृत्तमः
    - भविता न च मे तस्मादन्यः प्रियतरो भुवि
  en: >-
    No one among mankind does anything dearer to me than he does, nor will anyone else on earth be dearer to me than he.
  hi: >-
    मनुष्यों में उससे बढ़कर मेरा प्रिय कार्य करने वाला कोई नहीं है, और पृथ्वी पर उससे अधिक प्रिय मुझे कोई दूसरा होगा भी नहीं।
  words: |
    na | not | नहीं
    ca | and | और
    tasmāt | than he | उससे
    manuṣyeṣu | among mankind | मनुष्यों में
    kaścit | anyone | कोई
    me | to me | मेरा
    priya-kṛttamaḥ | doing what is dearest | बढ़कर प्रिय करने वाला
    bhavitā | will be | होगा
    na | nor | नहीं
    ca | and | और
    me | to me | मुझे
    tasmāt | than he | उससे
    anyaḥ | another | दूसरा
    priyataraḥ | dearer | अधिक प्रिय
    bhuvi | on earth | पृथ्वी पर

- verse: 70
  speaker: Krishna
  lines:
    - अध्येष्यते च य इमं धर्म्यं संवादमावयोः
    - ज्ञानयज्ञेन तेनाहमिष्टः स्यामिति मे मतिः
  en: >-
    And whoever studies this dialogue of ours, which is full of dharma, will have worshipped me with the sacrifice of knowledge. That is my view.
  hi: >-
    और जो हम दोनों के इस धर्ममय संवाद का अध्ययन करेगा, उसके द्वारा मैं ज्ञानयज्ञ से पूजित होऊँगा, ऐसा मेरा मत है।
  words: |
    adhyeṣyate | will study | अध्ययन करेगा
    ca | and | और
    yaḥ | who | जो
    imam | this | इस
    dharmyam | full of dharma | धर्ममय
    saṃvādam | dialogue | संवाद का
    āvayoḥ | of us two | हम दोनों के
    jñāna-yajñena | with the sacrifice of knowledge | ज्ञानयज्ञ से
    tena | by him | उसके द्वारा
    aham | I | मैं
    iṣṭaḥ | worshipped | पूजित
    syām | shall be | होऊँगा
    iti | such is | ऐसा
    me | my | मेरा
    matiḥ | view | मत

- verse: 71
  speaker: Krishna
  lines:
    - श्रद्धावाननसूयश्च शृणुयादपि यो नरः
    - सोऽपि मुक्तः शुभाँल्लोकान्प्राप्नुयात्पुण्यकर्मणाम्
  en: >-
    And the person who merely listens to it, with faith and without finding fault, will also be set free and reach the blessed worlds of those who do good.
  hi: >-
    जो मनुष्य श्रद्धा के साथ और दोषदृष्टि छोड़कर इसे केवल सुन भी लेगा, वह भी मुक्त होकर पुण्यकर्म करने वालों के शुभ लोकों को प्राप्त होगा।
  words: |
    śraddhāvān | full of faith | श्रद्धावान
    anasūyaḥ | not finding fault | दोषदृष्टि से रहित
    ca | and | और
    śṛṇuyāt | may listen | सुन ले
    api | merely | भी
    yaḥ | who | जो
    naraḥ | the person | मनुष्य
    saḥ | he | वह
    api | also | भी
    muktaḥ | set free | मुक्त होकर
    śubhān | blessed | शुभ
    lokān | worlds | लोकों को
    prāpnuyāt | will reach | प्राप्त होगा
    puṇya-karmaṇām | of those who do good | पुण्यकर्म करने वालों के

- verse: 72
  speaker: Krishna
  lines:
    - कच्चिदेतच्छ्रुतं पार्थ त्वयैकाग्रेण चेतसा
    - कच्चिदज्ञानसम्मोहः प्रनष्टस्ते धनञ्जय
  en: >-
    Have you listened to this with a one-pointed mind, O Partha? Has your delusion, born of ignorance, been destroyed, O Dhananjaya?
  hi: >-
    हे पार्थ, क्या तुमने इसे एकाग्र चित्त से सुना? हे धनंजय, क्या अज्ञान से उत्पन्न तुम्हारा मोह नष्ट हो गया?
  words: |
    kaccit | is it so that | क्या
    etat | this | यह
    śrutam | has been heard | सुना गया
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    tvayā | by you | तुम्हारे द्वारा
    eka-agreṇa | one-pointed | एकाग्र
    cetasā | with a mind | चित्त से
    kaccit | is it so that | क्या
    ajñāna-sammohaḥ | delusion born of ignorance | अज्ञान से उत्पन्न मोह
    pranaṣṭaḥ | has been destroyed | नष्ट हो गया
    te | your | तुम्हारा
    dhanañjaya | O Dhananjaya (Arjuna) | हे धनंजय (अर्जुन)

- verse: 73
  speaker: Arjuna
  lines:
    - नष्टो मोहः स्मृतिर्लब्धा त्वत्प्रसादान्मयाच्युत
    - स्थितोऽस्मि गतसन्देहः करिष्ये वचनं तव
  en: >-
    My delusion is destroyed, and by your grace I have regained my memory, O Achyuta. I stand firm, my doubts gone. I will do as you say.
  hi: >-
    हे अच्युत, आपकी कृपा से मेरा मोह नष्ट हो गया और मैंने स्मृति पा ली। मैं संदेहरहित होकर स्थिर हूँ। मैं आपके वचन का पालन करूँगा।
  words: |
    naṣṭaḥ | is destroyed | नष्ट हो गया
    mohaḥ | delusion | मोह
    smṛtiḥ | memory | स्मृति
    labdhā | is regained | पा ली गई
    tvat-prasādāt | by your grace | आपकी कृपा से
    mayā | by me | मेरे द्वारा
    acyuta | O Achyuta (Krishna) | हे अच्युत (कृष्ण)
    sthitaḥ | standing firm | स्थिर
    asmi | I am | हूँ
    gata-sandehaḥ | with doubts gone | संदेहरहित
    kariṣye | I will carry out | पालन करूँगा
    vacanam | word | वचन का
    tava | your | आपके

- verse: 74
  speaker: Sanjaya
  lines:
    - इत्यहं वासुदेवस्य पार्थस्य च महात्मनः
    - संवादमिममश्रौषमद्भुतं रोमहर्षणम्
  en: >-
    Such was the dialogue I heard between Vasudeva and the great-souled Partha, a wonder that makes the hair stand on end.
  hi: >-
    इस प्रकार मैंने वासुदेव और महात्मा पार्थ का यह अद्भुत, रोमांचित कर देने वाला संवाद सुना।
  words: |
    iti | so | इस प्रकार
    aham | I | मैंने
    vāsudevasya | of Vasudeva (Krishna) | वासुदेव (कृष्ण) के
    pārthasya | of Partha (Arjuna) | पार्थ (अर्जुन) के
    ca | and | और
    mahā-ātmanaḥ | great-souled | महात्मा
    saṃvādam | dialogue | संवाद को
    imam | this | इस
    aśrauṣam | heard | सुना
    adbhutam | wondrous | अद्भुत
    roma-harṣaṇam | making hair stand on end | रोमांचित कर देने वाले

- verse: 75
  speaker: Sanjaya
  lines:
    - व्यासप्रसादाच्छ्रुतवानेतद्गुह्यमहं परम्
    - योगं योगेश्वरात्कृष्णात्साक्षात्कथयतः स्वयम्
  en: >-
    By the grace of Vyasa I heard this supreme secret, this yoga, directly from Krishna, the Lord of yoga, as he himself was speaking it.
  hi: >-
    व्यास की कृपा से मैंने यह परम गोपनीय योग साक्षात् योगेश्वर कृष्ण से सुना, जब वे स्वयं इसे कह रहे थे।
  words: |
    vyāsa-prasādāt | by the grace of Vyasa | व्यास की कृपा से
    śrutavān | have heard | सुना
    etat | this | इस
    guhyam | secret | गोपनीय
    aham | I | मैंने
    param | supreme | परम
    yogam | yoga | योग को
    yoga-īśvarāt | from the Lord of yoga | योगेश्वर से
    kṛṣṇāt | from Krishna | कृष्ण से
    sākṣāt | directly | साक्षात्
    kathayataḥ | as he was speaking | कहते हुए
    svayam | himself | स्वयं

- verse: 76
  speaker: Sanjaya
  lines:
    - राजन्संस्मृत्य संस्मृत्य संवादमिममद्भुतम्
    - केशवार्जुनयोः पुण्यं हृष्यामि च मुहुर्मुहुः
  en: >-
    O king, as my mind keeps returning to this wondrous and holy dialogue of Keshava and Arjuna, joy fills me time after time.
  hi: >-
    हे राजन्, केशव और अर्जुन के इस अद्भुत और पवित्र संवाद को याद कर-करके मैं बार-बार हर्षित होता हूँ।
  words: |
    rājan | O king (Dhritarashtra) | हे राजन् (धृतराष्ट्र)
    saṃsmṛtya | recalling | याद करके
    saṃsmṛtya | and recalling again | फिर याद करके
    saṃvādam | dialogue | संवाद को
    imam | this | इस
    adbhutam | wondrous | अद्भुत
    keśava-arjunayoḥ | of Keshava (Krishna) and Arjuna | केशव (कृष्ण) और अर्जुन के
    puṇyam | holy | पवित्र
    hṛṣyāmi | I rejoice | हर्षित होता हूँ
    ca | and | और
    muhuḥ | again | फिर
    muhuḥ | and again | और फिर

- verse: 77
  speaker: Sanjaya
  lines:
    - तच्च संस्मृत्य संस्मृत्य रूपमत्यद्भुतं हरेः
    - विस्मयो मे महान्राजन्हृष्यामि च पुनः पुनः
  en: >-
    And as my mind keeps returning to that most wondrous form of Hari, I am greatly amazed, O king, and joy fills me over and over.
  hi: >-
    और हे राजन्, हरि के उस अत्यंत अद्भुत रूप को याद कर-करके मुझे महान विस्मय होता है और मैं बार-बार हर्ष से भर उठता हूँ।
  words: |
    tat | that | उस
    ca | and | और
    saṃsmṛtya | recalling | याद करके
    saṃsmṛtya | and recalling again | फिर याद करके
    rūpam | form | रूप को
    ati-adbhutam | most wondrous | अत्यंत अद्भुत
    hareḥ | of Hari (Krishna) | हरि (कृष्ण) के
    vismayaḥ | amazement | विस्मय
    me | my | मुझे
    mahān | is great | महान
    rājan | O king (Dhritarashtra) | हे राजन् (धृतराष्ट्र)
    hṛṣyāmi | I rejoice | हर्षित होता हूँ
    ca | and | और
    punaḥ | again | फिर
    punaḥ | and again | और फिर

- verse: 78
  speaker: Sanjaya
  lines:
    - यत्र योगेश्वरः कृष्णो यत्र पार्थो धनुर्धरः
    - तत्र श्रीर्विजयो भूतिर्ध्रुवा नीतिर्मतिर्मम
  en: >-
    Where Krishna is, the Lord of yoga, and where Partha is, bearing his bow, there fortune, victory, prosperity and unfailing right conduct are found. So I believe.
  hi: >-
    जहाँ योगेश्वर कृष्ण हैं और जहाँ धनुर्धारी पार्थ हैं, वहीं श्री, विजय, ऐश्वर्य और अटल नीति है—यह मेरा मत है।
  words: |
    yatra | wherever | जहाँ
    yoga-īśvaraḥ | the Lord of yoga | योगेश्वर
    kṛṣṇaḥ | Krishna | कृष्ण
    yatra | wherever | जहाँ
    pārthaḥ | Partha (Arjuna) | पार्थ (अर्जुन)
    dhanuḥ-dharaḥ | the archer | धनुर्धारी
    tatra | there | वहाँ
    śrīḥ | fortune | श्री (लक्ष्मी)
    vijayaḥ | victory | विजय
    bhūtiḥ | prosperity | ऐश्वर्य
    dhruvā | unfailing | अटल
    nītiḥ | right conduct | नीति
    matiḥ | conviction | मत
    mama | my | मेरा
