- verse: 1
  speaker: Krishna
  lines:
    - अनाश्रितः कर्मफलं कार्यं कर्म करोति यः
    - स संन्यासी च योगी च न निरग्निर्न चाक्रियः
  en: >-
    The one who does what ought to be done, without depending on the fruit of action, is both a renouncer and a yogi. That is not so of one who keeps no sacred fire, or of one who does no work.
  hi: >-
    जो कर्मफल का आश्रय लिए बिना करने योग्य कर्म करता है, वही संन्यासी और योगी है; न कि वह जिसने अग्नि छोड़ दी है, और न वह जिसने क्रियाएँ छोड़ दी हैं।
  words: |
    anāśritaḥ | not depending on | आश्रय न लेकर
    karma-phalam | the fruit of action | कर्मफल का
    kāryam | that ought to be done | करने योग्य
    karma | action | कर्म
    karoti | does | करता है
    yaḥ | who | जो
    saḥ | he | वह
    saṃnyāsī | a renouncer | संन्यासी
    ca | both | भी
    yogī | a yogi | योगी
    ca | and | और
    na | not | न कि
    niragniḥ | one without the sacred fire | अग्नि छोड़ देने वाला
    na | not | न
    ca | and | और
    akriyaḥ | one who does no work | क्रियाएँ छोड़ देने वाला

- verse: 2
  speaker: Krishna
  lines:
    - यं संन्यासमिति प्राहुर्योगं तं विद्धि पाण्डव
    - न ह्यसंन्यस्तसङ्कल्पो योगी भवति कश्चन
  en: >-
    Know that what they call renunciation is yoga, Pandava, for no one becomes a yogi without renouncing selfish purpose.
  hi: >-
    हे पांडव, जिसे संन्यास कहते हैं, उसी को तुम योग जानो; क्योंकि संकल्पों को छोड़े बिना कोई भी योगी नहीं होता।
  words: |
    yam | that which | जिसे
    saṃnyāsam | renunciation | संन्यास
    iti | thus | ऐसा
    prāhuḥ | they call | कहते हैं
    yogam | to be yoga | योग
    tam | that | उसे
    viddhi | know | जानो
    pāṇḍava | O Pandava (Arjuna) | हे पांडव (अर्जुन)
    na | not | नहीं
    hi | for | क्योंकि
    asaṃnyasta-saṅkalpaḥ | who has not renounced selfish purpose | संकल्पों को न छोड़ने वाला
    yogī | a yogi | योगी
    bhavati | becomes | होता है
    kaścana | anyone | कोई भी

- verse: 3
  speaker: Krishna
  lines:
    - आरुरुक्षोर्मुनेर्योगं कर्म कारणमुच्यते
    - योगारूढस्य तस्यैव शमः कारणमुच्यते
  en: >-
    For the sage who wishes to rise to yoga, action is said to be the means. For the same sage, once he has risen to yoga, stillness is said to be the means.
  hi: >-
    योग में आरूढ़ होने की इच्छा रखने वाले मुनि के लिए कर्म को साधन कहा जाता है। योग में आरूढ़ हो जाने पर उसी के लिए शांति को साधन कहा जाता है।
  words: |
    ārurukṣoḥ | for one wishing to rise | आरूढ़ होने के इच्छुक
    muneḥ | for the sage | मुनि के लिए
    yogam | to yoga | योग में
    karma | action | कर्म
    kāraṇam | the means | साधन
    ucyate | is said to be | कहा जाता है
    yoga-ārūḍhasya | for one risen to yoga | योग में आरूढ़ के लिए
    tasya | for him | उसके लिए
    eva | the very same | ही
    śamaḥ | stillness | शांत भाव
    kāraṇam | the means | साधन
    ucyate | is said to be | कहा जाता है

- verse: 4
  speaker: Krishna
  lines:
    - यदा हि नेन्द्रियार्थेषु न कर्मस्वनुषज्जते
    - सर्वसङ्कल्पसंन्यासी योगारूढस्तदोच्यते
  en: >-
    When a person clings neither to sense objects nor to actions, and has renounced every selfish purpose, then he is said to have risen to yoga.
  hi: >-
    जब मनुष्य न इंद्रियों के विषयों में आसक्त होता है और न कर्मों में, तब सब संकल्पों को छोड़ देने वाला वह योगारूढ़ कहलाता है।
  words: |
    yadā | when | जब
    hi | indeed | निश्चय ही
    na | neither | न
    indriya-artheṣu | to sense objects | इंद्रियों के विषयों में
    na | nor | न
    karmasu | to actions | कर्मों में
    anuṣajjate | he clings | आसक्त होता है
    sarva-saṅkalpa-saṃnyāsī | a renouncer of every selfish purpose | सब संकल्पों को छोड़ने वाला
    yoga-ārūḍhaḥ | risen to yoga | योग में आरूढ़
    tadā | then | तब
    ucyate | he is called | कहलाता है

- verse: 5
  speaker: Krishna
  lines:
    - उद्धरेदात्मनात्मानं नात्मानमवसादयेत्
    - आत्मैव ह्यात्मनो बन्धुरात्मैव रिपुरात्मनः
  en: >-
    A person should lift himself up by his own self, and not let himself sink. For he alone is his own friend, and he alone is his own enemy.
  hi: >-
    मनुष्य स्वयं ही अपने को ऊपर उठाए, अपने को गिरने न दे; क्योंकि अपना मित्र भी वह स्वयं है और अपना शत्रु भी वह स्वयं ही है।
  words: |
    uddharet | one should lift up | ऊपर उठाए
    ātmanā | by oneself | अपने द्वारा
    ātmānam | oneself | अपने को
    na | not | न
    ātmānam | oneself | अपने को
    avasādayet | one should let sink | नीचे गिरने दे
    ātmā | oneself | स्वयं
    eva | alone | ही
    hi | for | क्योंकि
    ātmanaḥ | of oneself | अपना
    bandhuḥ | the friend | मित्र
    ātmā | oneself | स्वयं
    eva | alone | ही
    ripuḥ | the enemy | शत्रु
    ātmanaḥ | of oneself | अपना

- verse: 6
  speaker: Krishna
  lines:
    - बन्धुरात्मात्मनस्तस्य येनात्मैवात्मना जितः
    - अनात्मनस्तु शत्रुत्वे वर्तेतात्मैव शत्रुवत्
  en: >-
    He who has conquered himself by himself is his own friend. But for one without self-mastery, his very self will stay hostile, like an enemy.
  hi: >-
    जिसने अपने द्वारा अपने को जीत लिया है, वह स्वयं अपना मित्र है। पर जिसने अपने को नहीं जीता, वह स्वयं ही शत्रु की तरह अपने से शत्रुता करता है।
  words: |
    bandhuḥ | the friend | मित्र
    ātmā | the self | स्वयं
    ātmanaḥ | of the self | अपना
    tasya | for him | उसके लिए
    yena | by whom | जिसके द्वारा
    ātmā | the self | अपना आप
    eva | indeed | ही
    ātmanā | by himself | स्वयं से
    jitaḥ | is conquered | जीता गया है
    anātmanaḥ | for one without self-mastery | आत्मसंयम से रहित मनुष्य का
    tu | but | परंतु
    śatrutve | in hostility | शत्रुता में
    varteta | would remain | लगा रहता है
    ātmā | the self | अपना आप
    eva | itself | ही
    śatruvat | like an enemy | शत्रु की तरह

- verse: 7
  speaker: Krishna
  lines:
    - जितात्मनः प्रशान्तस्य परमात्मा समाहितः
    - शीतोष्णसुखदुःखेषु तथा मानापमानयोः
  en: >-
    In one who has conquered himself and is at peace, the supreme Self stands steady in cold and heat, in pleasure and pain, and in honour and dishonour too.
  hi: >-
    जिसने अपने को जीत लिया है और जो पूर्ण शांत है, उसमें परमात्मा सर्दी-गर्मी, सुख-दुःख तथा मान-अपमान में भी अविचल रहता है।
  words: |
    jita-ātmanaḥ | of one who conquered himself | अपने को जीतने वाले का
    praśāntasya | of one at peace | पूर्ण शांत मनुष्य का
    parama-ātmā | the supreme Self | परमात्मा
    samāhitaḥ | stands steady | अविचल रहता है
    śīta-uṣṇa-sukha-duḥkheṣu | in cold, heat, pleasure and pain | सर्दी-गर्मी और सुख-दुःख में
    tathā | and also | तथा
    māna-apamānayoḥ | in honour and dishonour | मान और अपमान में

- verse: 8
  speaker: Krishna
  lines:
    - ज्ञानविज्ञानतृप्तात्मा कूटस्थो विजितेन्द्रियः
    - युक्त इत्युच्यते योगी समलोष्टाश्मकाञ्चनः
  en: >-
    The yogi whose mind is content with knowledge and realisation, who is unshaken and has conquered his senses, to whom a clod, a stone and gold are the same, is called steadfast in yoga.
  hi: >-
    जिसका मन ज्ञान और विज्ञान से तृप्त है, जो अविचल है, जिसने इंद्रियों को जीत लिया है और जिसके लिए मिट्टी का ढेला, पत्थर और सोना समान हैं, वह योगी योगयुक्त कहलाता है।
  words: |
    jñāna-vijñāna-tṛpta-ātmā | content in mind with knowledge and realisation | ज्ञान-विज्ञान से तृप्त मन वाला
    kūṭa-sthaḥ | unshaken | अविचल
    vijita-indriyaḥ | with senses conquered | इंद्रियों को जीतने वाला
    yuktaḥ | steadfast in yoga | योगयुक्त
    iti | thus | ऐसा
    ucyate | is called | कहा जाता है
    yogī | the yogi | योगी
    sama-loṣṭa-aśma-kāñcanaḥ | holding clod, stone and gold equal | ढेला, पत्थर, सोना समान मानने वाला

- verse: 9
  speaker: Krishna
  lines:
    - सुहृन्मित्रार्युदासीनमध्यस्थद्वेष्यबन्धुषु
    - साधुष्वपि च पापेषु समबुद्धिर्विशिष्यते
  en: >-
    A person excels when he is even-minded towards well-wishers, friends and enemies, the indifferent and the neutral, the hated and his own kin, and towards the good and even the sinful.
  hi: >-
    हितैषियों, मित्रों, शत्रुओं, उदासीनों, मध्यस्थों, द्वेष के पात्रों और संबंधियों के प्रति, तथा सज्जनों और पापियों के प्रति भी जिसकी बुद्धि समान रहती है, वह श्रेष्ठ है।
  words: |
    suhṛt-mitra-ari-udāsīna-madhyastha-dveṣya-bandhuṣu | towards well-wishers, friends, foes, neutrals, hated, kin | हितैषी, मित्र, शत्रु, उदासीन-मध्यस्थ, द्वेषपात्र, बंधु में
    sādhuṣu | towards the good | सज्जनों में
    api | even | भी
    ca | and | और
    pāpeṣu | towards the sinful | पापियों में
    sama-buddhiḥ | one who is even-minded | समान बुद्धि वाला
    viśiṣyate | excels | श्रेष्ठ है

- verse: 10
  speaker: Krishna
  lines:
    - योगी युञ्जीत सततमात्मानं रहसि स्थितः
    - एकाकी यतचित्तात्मा निराशीरपरिग्रहः
  en: >-
    The yogi should constantly apply his mind to yoga, staying alone in a secluded place, with thought and body controlled, free from expectation and from possessions.
  hi: >-
    योगी एकांत में अकेला रहकर, चित्त और शरीर को वश में रखकर, आशा और संग्रह से रहित होकर अपने मन को निरंतर योग में लगाए।
  words: |
    yogī | the yogi | योगी
    yuñjīta | should apply to yoga | योग में लगाए
    satatam | constantly | निरंतर
    ātmānam | his mind | अपने मन को
    rahasi | in a secluded place | एकांत में
    sthitaḥ | staying | रहकर
    ekākī | alone | अकेला
    yata-citta-ātmā | with thought and body controlled | संयत चित्त और शरीर वाला
    nirāśīḥ | free from expectation | आशारहित
    aparigrahaḥ | without possessions | संग्रहरहित

- verse: 11
  speaker: Krishna
  lines:
    - शुचौ देशे प्रतिष्ठाप्य स्थिरमासनमात्मनः
    - नात्युच्छ्रितं नातिनीचं चैलाजिनकुशोत्तरम्
  en: >-
    In a clean place he should set up a firm seat for himself, neither too high nor too low, covered with kusha grass, a deerskin and a cloth.
  hi: >-
    वह पवित्र स्थान में अपना स्थिर आसन लगाए, जो न बहुत ऊँचा हो और न बहुत नीचा, और जिस पर क्रम से कुश, मृगछाला और वस्त्र बिछे हों।
  words: |
    śucau | in a clean | पवित्र
    deśe | place | स्थान में
    pratiṣṭhāpya | having set up | स्थापित करके
    sthiram | firm | स्थिर
    āsanam | a seat | आसन को
    ātmanaḥ | of his own | अपने
    na | neither | न
    ati-ucchritam | too high | बहुत ऊँचा
    na | nor | न
    ati-nīcam | too low | बहुत नीचा
    caila-ajina-kuśa-uttaram | covered with cloth, deerskin and kusha grass | वस्त्र, मृगछाला और कुश से ढका

- verse: 12
  speaker: Krishna
  lines:
    - तत्रैकाग्रं मनः कृत्वा यतचित्तेन्द्रियक्रियः
    - उपविश्यासने युञ्ज्याद्योगमात्मविशुद्धये
  en: >-
    Sitting there on that seat, making his mind one-pointed and controlling the workings of thought and senses, he should practise yoga to purify himself.
  hi: >-
    वहाँ उस आसन पर बैठकर, मन को एकाग्र करके, चित्त और इंद्रियों की क्रियाओं को वश में रखते हुए वह अपनी शुद्धि के लिए योग का अभ्यास करे।
  words: |
    tatra | there | वहाँ
    eka-agram | one-pointed | एकाग्र
    manaḥ | the mind | मन को
    kṛtvā | having made | करके
    yata-citta-indriya-kriyaḥ | controlling the workings of thought and senses | चित्त-इंद्रियों की क्रियाएँ वश में किए
    upaviśya | having sat | बैठकर
    āsane | on the seat | आसन पर
    yuñjyāt | he should practise | अभ्यास करे
    yogam | yoga | योग का
    ātma-viśuddhaye | for self-purification | अपनी शुद्धि के लिए

- verse: 13
  speaker: Krishna
  lines:
    - समं कायशिरोग्रीवं धारयन्नचलं स्थिरः
    - सम्प्रेक्ष्य नासिकाग्रं स्वं दिशश्चानवलोकयन्
  en: >-
    He should be steady, holding his body, head and neck straight and still, gazing at the tip of his nose and not looking around.
  hi: >-
    वह शरीर, सिर और गर्दन को सीधा और अचल रखते हुए स्थिर रहे, अपनी नाक के अग्रभाग पर दृष्टि टिकाए और इधर-उधर न देखे।
  words: |
    samam | straight | सीधा
    kāya-śiraḥ-grīvam | body, head and neck | शरीर, सिर और गर्दन को
    dhārayan | holding | रखते हुए
    acalam | still | अचल
    sthiraḥ | steady | स्थिर होकर
    samprekṣya | gazing at | दृष्टि टिकाकर
    nāsikā-agram | the tip of the nose | नाक के अग्रभाग पर
    svam | his own | अपनी
    diśaḥ | in any direction | दिशाओं को
    ca | and | और
    anavalokayan | not looking | न देखते हुए

- verse: 14
  speaker: Krishna
  lines:
    - प्रशान्तात्मा विगतभीर्ब्रह्मचारिव्रते स्थितः
    - मनः संयम्य मच्चित्तो युक्त आसीत मत्परः
  en: >-
    Serene and fearless, firm in the vow of chastity, with his mind restrained and his thought on me, he should sit steadfast in yoga, holding me as the highest.
  hi: >-
    शांत अंतःकरण वाला और निर्भय होकर, ब्रह्मचर्य के व्रत में स्थित रहकर, मन को वश में करके और मुझमें चित्त लगाकर, वह मुझे ही परम मानते हुए योगयुक्त होकर बैठे।
  words: |
    praśānta-ātmā | serene in mind | शांत अंतःकरण वाला
    vigata-bhīḥ | free from fear | भयरहित
    brahmacāri-vrate | in the vow of chastity | ब्रह्मचर्य के व्रत में
    sthitaḥ | firm | स्थित
    manaḥ | the mind | मन को
    saṃyamya | having restrained | वश में करके
    mat-cittaḥ | with thought on me | मुझमें चित्त लगाए
    yuktaḥ | steadfast in yoga | योगयुक्त होकर
    āsīta | he should sit | बैठे
    mat-paraḥ | holding me as the highest | मुझे परम मानते हुए

- verse: 15
  speaker: Krishna
  lines:
    - युञ्जन्नेवं सदात्मानं योगी नियतमानसः
    - शान्तिं निर्वाणपरमां मत्संस्थामधिगच्छति
  en: >-
    Always applying himself to yoga in this way, the yogi whose mind is controlled attains the peace that culminates in nirvana and abides in me.
  hi: >-
    इस प्रकार अपने को सदा योग में लगाता हुआ संयत मन वाला योगी उस शांति को पाता है, जो मुझमें स्थित है और जिसकी पराकाष्ठा निर्वाण है।
  words: |
    yuñjan | applying to yoga | योग में लगाता हुआ
    evam | in this way | इस प्रकार
    sadā | always | सदा
    ātmānam | himself | अपने को
    yogī | the yogi | योगी
    niyata-mānasaḥ | with mind controlled | संयत मन वाला
    śāntim | peace | शांति को
    nirvāṇa-paramām | culminating in nirvana | निर्वाण में पूर्ण होने वाली
    mat-saṃsthām | abiding in me | मुझमें स्थित
    adhigacchati | attains | पाता है

- verse: 16
  speaker: Krishna
  lines:
    - नात्यश्नतस्तु योगोऽस्ति न चैकान्तमनश्नतः
    - न चातिस्वप्नशीलस्य जाग्रतो नैव चार्जुन
  en: >-
    But yoga is not for one who eats too much, nor for one who does not eat at all; not for one given to too much sleep, Arjuna, nor for one who goes without sleep.
  hi: >-
    परंतु हे अर्जुन, योग न उसके लिए है जो बहुत अधिक खाता है, न उसके लिए जो बिलकुल नहीं खाता; न उसके लिए जो बहुत अधिक सोता है, और न उसके लिए जो जागता ही रहता है।
  words: |
    na | not | न
    ati-aśnataḥ | for one eating too much | बहुत खाने वाले का
    tu | but | परंतु
    yogaḥ | yoga | योग
    asti | is | होता है
    na | not | न
    ca | and | और
    ekāntam | at all | बिलकुल
    anaśnataḥ | for one not eating | न खाने वाले का
    na | not | न
    ca | and | और
    ati-svapna-śīlasya | for one given to oversleeping | बहुत सोने वाले का
    jāgrataḥ | for one who keeps awake | जागते रहने वाले का
    na | not | न
    eva | indeed | ही
    ca | and | और
    arjuna | O Arjuna | हे अर्जुन

- verse: 17
  speaker: Krishna
  lines:
    - युक्ताहारविहारस्य युक्तचेष्टस्य कर्मसु
    - युक्तस्वप्नावबोधस्य योगो भवति दुःखहा
  en: >-
    For one who is balanced in food and recreation, balanced in the effort he gives to actions, and balanced in sleep and waking, yoga becomes the destroyer of sorrow.
  hi: >-
    जिसका आहार-विहार संतुलित है, कर्मों में जिसकी चेष्टा संतुलित है और जिसका सोना-जागना संतुलित है, उसके लिए योग दुःखों का नाश करने वाला होता है।
  words: |
    yukta-āhāra-vihārasya | for one balanced in food and recreation | संतुलित आहार-विहार वाले का
    yukta-ceṣṭasya | for one balanced in effort | संतुलित चेष्टा वाले का
    karmasu | in actions | कर्मों में
    yukta-svapna-avabodhasya | for one balanced in sleep and waking | संतुलित सोने-जागने वाले का
    yogaḥ | yoga | योग
    bhavati | becomes | होता है
    duḥkha-hā | the destroyer of sorrow | दुःख का नाश करने वाला

- verse: 18
  speaker: Krishna
  lines:
    - यदा विनियतं चित्तमात्मन्येवावतिष्ठते
    - निःस्पृहः सर्वकामेभ्यो युक्त इत्युच्यते तदा
  en: >-
    When the well-controlled mind rests in the Self alone, and a person is free from longing for any object of desire, then he is called steadfast in yoga.
  hi: >-
    जब भली-भाँति वश में किया हुआ चित्त आत्मा में ही ठहर जाता है, तब सब भोगों की लालसा से रहित वह मनुष्य योगयुक्त कहलाता है।
  words: |
    yadā | when | जब
    viniyatam | well controlled | भली-भाँति वश में किया हुआ
    cittam | the mind | चित्त
    ātmani | in the Self | आत्मा में
    eva | alone | ही
    avatiṣṭhate | rests | ठहर जाता है
    niḥspṛhaḥ | one free from longing | लालसारहित मनुष्य
    sarva-kāmebhyaḥ | for all objects of desire | सब भोगों से
    yuktaḥ | steadfast in yoga | योगयुक्त
    iti | thus | ऐसा
    ucyate | is called | कहा जाता है
    tadā | then | तब

- verse: 19
  speaker: Krishna
  lines:
    - यथा दीपो निवातस्थो नेङ्गते सोपमा स्मृता
    - योगिनो यतचित्तस्य युञ्जतो योगमात्मनः
  en: >-
    A lamp sheltered from the wind does not flicker. That is the image handed down for the yogi who has controlled his mind and practises the yoga of the Self.
  hi: >-
    जहाँ हवा न चलती हो, वहाँ रखे दीपक की लौ नहीं काँपती। यही उपमा उस योगी के लिए कही गई है, जो चित्त को वश में रखकर आत्मा के योग का अभ्यास करता है।
  words: |
    yathā | as | जैसे
    dīpaḥ | a lamp | दीपक
    nivāta-sthaḥ | standing in a windless place | वायुरहित स्थान में रखा
    na | not | नहीं
    iṅgate | flickers | काँपता है
    sā | that | वह
    upamā | likeness | उपमा
    smṛtā | is handed down | कही गई है
    yoginaḥ | of the yogi | योगी की
    yata-cittasya | of controlled mind | संयत चित्त वाले
    yuñjataḥ | who practises | अभ्यास करते हुए
    yogam | the yoga | योग का
    ātmanaḥ | of the Self | आत्मा के

- verse: 20
  speaker: Krishna
  lines:
    - यत्रोपरमते चित्तं निरुद्धं योगसेवया
    - यत्र चैवात्मनात्मानं पश्यन्नात्मनि तुष्यति
  en: >-
    It is the state in which the mind, restrained by the practice of yoga, comes to rest, and in which, seeing the Self through one’s own self, one is content in the Self.
  hi: >-
    यह वह अवस्था है जिसमें योग के अभ्यास से रोका हुआ चित्त शांत हो जाता है, और जिसमें मनुष्य अपने द्वारा आत्मा को देखता हुआ आत्मा में ही संतुष्ट रहता है।
  words: |
    yatra | in which state | जिस अवस्था में
    uparamate | comes to rest | शांत हो जाता है
    cittam | the mind | चित्त
    niruddham | restrained | रोका हुआ
    yoga-sevayā | by the practice of yoga | योग के अभ्यास से
    yatra | in which | जिसमें
    ca | and | और
    eva | indeed | ही
    ātmanā | by oneself | अपने द्वारा
    ātmānam | the Self | आत्मा को
    paśyan | seeing | देखता हुआ
    ātmani | in the Self | आत्मा में
    tuṣyati | one is content | संतुष्ट रहता है

- verse: 21
  speaker: Krishna
  lines:
    - सुखमात्यन्तिकं यत्तद्बुद्धिग्राह्यमतीन्द्रियम्
    - वेत्ति यत्र न चैवायं स्थितश्चलति तत्त्वतः
  en: >-
    In that state one knows the boundless happiness that lies beyond the senses and is grasped by the understanding; and, established there, one never strays from the truth.
  hi: >-
    उस अवस्था में मनुष्य वह अनंत सुख अनुभव करता है, जो इंद्रियों से परे है और बुद्धि से ग्रहण किया जाता है; और उसमें स्थित होकर वह तत्त्व से कभी विचलित नहीं होता।
  words: |
    sukham | happiness | सुख को
    ātyantikam | boundless | अनंत
    yat | which | जो
    tat | that | उस
    buddhi-grāhyam | grasped by the understanding | बुद्धि से ग्रहण करने योग्य
    atīndriyam | beyond the senses | इंद्रियों से परे
    vetti | knows | अनुभव करता है
    yatra | in which state | जिस अवस्था में
    na | not | नहीं
    ca | and | और
    eva | at all | कभी भी
    ayam | this person | यह मनुष्य
    sthitaḥ | established | स्थित होकर
    calati | strays | विचलित होता है
    tattvataḥ | from the truth | तत्त्व से

- verse: 22
  speaker: Krishna
  lines:
    - यं लब्ध्वा चापरं लाभं मन्यते नाधिकं ततः
    - यस्मिन्स्थितो न दुःखेन गुरुणापि विचाल्यते
  en: >-
    Having gained it, one thinks no other gain greater; established in it, one is not shaken even by heavy sorrow.
  hi: >-
    उसे पाकर वह किसी दूसरे लाभ को उससे बड़ा नहीं मानता, और उसमें स्थित होकर भारी दुःख से भी विचलित नहीं होता।
  words: |
    yam | which | जिसे
    labdhvā | having gained | पाकर
    ca | and | और
    aparam | any other | दूसरे
    lābham | gain | लाभ को
    manyate | one thinks | मानता है
    na | not | नहीं
    adhikam | greater | बड़ा
    tataḥ | than that | उससे
    yasmin | in which | जिसमें
    sthitaḥ | established | स्थित होकर
    na | not | नहीं
    duḥkhena | by sorrow | दुःख से
    guruṇā | heavy | भारी
    api | even | भी
    vicālyate | one is shaken | विचलित किया जाता है

- verse: 23
  speaker: Krishna
  lines:
    - तं विद्याद्दुःखसंयोगवियोगं योगसंज्ञितम्
    - स निश्चयेन योक्तव्यो योगोऽनिर्विण्णचेतसा
  en: >-
    One should know that this parting from union with sorrow is what is called yoga. That yoga is to be practised with resolve, and without losing heart.
  hi: >-
    दुःख के संयोग से उस वियोग का ही नाम योग है, ऐसा जानना चाहिए। उस योग का अभ्यास दृढ़ निश्चय से और चित्त में हताशा लाए बिना करना चाहिए।
  words: |
    tam | that | उस
    vidyāt | one should know | जानना चाहिए
    duḥkha-saṃyoga-viyogam | parting from union with sorrow | दुःख के संयोग से वियोग को
    yoga-saṃjñitam | as called yoga | योग नाम वाला
    saḥ | that | वह
    niścayena | with resolve | दृढ़ निश्चय से
    yoktavyaḥ | is to be practised | साधा जाना चाहिए
    yogaḥ | yoga | योग
    anirviṇṇa-cetasā | with an undespairing heart | हताशा से रहित चित्त से

- verse: 24
  speaker: Krishna
  lines:
    - सङ्कल्पप्रभवान्कामांस्त्यक्त्वा सर्वानशेषतः
    - मनसैवेन्द्रियग्रामं विनियम्य समन्ततः
  en: >-
    One should give up entirely all the desires born of selfish purpose, and with the mind alone rein in the whole company of the senses on every side.
  hi: >-
    मनुष्य संकल्प से उत्पन्न होने वाली सब कामनाओं को पूरी तरह छोड़कर, मन के द्वारा ही इंद्रियों के समूह को सब ओर से वश में करे।
  words: |
    saṅkalpa-prabhavān | born of selfish purpose | संकल्प से उत्पन्न
    kāmān | desires | कामनाओं को
    tyaktvā | having given up | छोड़कर
    sarvān | all | सब
    aśeṣataḥ | entirely | पूरी तरह
    manasā | with the mind | मन के द्वारा
    eva | alone | ही
    indriya-grāmam | the company of the senses | इंद्रियों के समूह को
    viniyamya | having reined in | वश में करके
    samantataḥ | on every side | सब ओर से

- verse: 25
  speaker: Krishna
  lines:
    - शनैः शनैरुपरमेद्बुद्ध्या धृतिगृहीतया
    - आत्मसंस्थं मनः कृत्वा न किञ्चिदपि चिन्तयेत्
  en: >-
    Little by little one should come to rest, through an understanding held firm by steadiness. Having settled the mind in the Self, one should think of nothing at all.
  hi: >-
    मनुष्य धैर्य से थामी हुई बुद्धि के द्वारा धीरे-धीरे शांत होता जाए, और मन को आत्मा में स्थित करके किसी भी बात का चिंतन न करे।
  words: |
    śanaiḥ | little | धीरे
    śanaiḥ | by little | धीरे
    uparamet | one should come to rest | शांत होता जाए
    buddhyā | through the understanding | बुद्धि के द्वारा
    dhṛti-gṛhītayā | held firm by steadiness | धैर्य से थामी हुई
    ātma-saṃstham | settled in the Self | आत्मा में स्थित
    manaḥ | the mind | मन को
    kṛtvā | having made | करके
    na | not | न
    kiñcit | anything | कुछ
    api | at all | भी
    cintayet | one should think of | चिंतन करे

- verse: 26
  speaker: Krishna
  lines:
    - यतो यतो निश्चरति मनश्चञ्चलमस्थिरम्
    - ततस्ततो नियम्यैतदात्मन्येव वशं नयेत्
  en: >-
    Wherever the restless, unsteady mind wanders off, from there one should draw it back and bring it under control in the Self alone.
  hi: >-
    चंचल और अस्थिर मन जहाँ-जहाँ भटककर जाए, वहाँ-वहाँ से मनुष्य इसे लौटा लाए और वश में करके आत्मा में ही लगाए।
  words: |
    yataḥ | wherever | जहाँ
    yataḥ | in whatever direction | जहाँ भी
    niścarati | wanders off | भटक जाता है
    manaḥ | the mind | मन
    cañcalam | restless | चंचल
    asthiram | unsteady | अस्थिर
    tataḥ | from there | वहाँ से
    tataḥ | from that direction | वहीं से
    niyamya | having drawn back | रोककर
    etat | it | इसे
    ātmani | in the Self | आत्मा में
    eva | alone | ही
    vaśam | under control | वश में
    nayet | one should bring | लाए

- verse: 27
  speaker: Krishna
  lines:
    - प्रशान्तमनसं ह्येनं योगिनं सुखमुत्तमम्
    - उपैति शान्तरजसं ब्रह्मभूतमकल्मषम्
  en: >-
    For the highest happiness comes to this yogi whose mind is at peace, in whom rajas is stilled, who is free from stain and has become Brahman.
  hi: >-
    क्योंकि जिसका मन पूर्ण शांत है, जिसका रजोगुण शांत हो गया है, जो निष्पाप है और ब्रह्मरूप हो गया है, ऐसे योगी को उत्तम सुख प्राप्त होता है।
  words: |
    praśānta-manasam | whose mind is at peace | पूर्ण शांत मन वाले
    hi | for | क्योंकि
    enam | to this | इस
    yoginam | yogi | योगी को
    sukham | happiness | सुख
    uttamam | the highest | उत्तम
    upaiti | comes | प्राप्त होता है
    śānta-rajasam | in whom rajas is stilled | शांत रजोगुण वाले
    brahma-bhūtam | who has become Brahman | ब्रह्मरूप हुए
    akalmaṣam | free from stain | निष्पाप

- verse: 28
  speaker: Krishna
  lines:
    - युञ्जन्नेवं सदात्मानं योगी विगतकल्मषः
    - सुखेन ब्रह्मसंस्पर्शमत्यन्तं सुखमश्नुते
  en: >-
    Always applying himself to yoga in this way, the yogi, freed from stain, easily enjoys the endless happiness that is the touch of Brahman.
  hi: >-
    इस प्रकार अपने को सदा योग में लगाता हुआ पापरहित योगी सहज ही ब्रह्म के स्पर्श का अनंत सुख पाता है।
  words: |
    yuñjan | applying to yoga | योग में लगाता हुआ
    evam | in this way | इस प्रकार
    sadā | always | सदा
    ātmānam | himself | अपने को
    yogī | the yogi | योगी
    vigata-kalmaṣaḥ | freed from stain | पापरहित
    sukhena | with ease | सहजता से
    brahma-saṃsparśam | the touch of Brahman | ब्रह्म के स्पर्श वाले
    atyantam | endless | अनंत
    sukham | happiness | सुख को
    aśnute | enjoys | पाता है

- verse: 29
  speaker: Krishna
  lines:
    - सर्वभूतस्थमात्मानं सर्वभूतानि चात्मनि
    - ईक्षते योगयुक्तात्मा सर्वत्र समदर्शनः
  en: >-
    One whose mind is steadfast in yoga, who sees the same everywhere, sees the Self dwelling in all beings and all beings in the Self.
  hi: >-
    जिसका मन योग से युक्त है और जो सब जगह समान दृष्टि रखता है, वह आत्मा को सब प्राणियों में स्थित और सब प्राणियों को आत्मा में देखता है।
  words: |
    sarva-bhūta-stham | dwelling in all beings | सब प्राणियों में स्थित
    ātmānam | the Self | आत्मा को
    sarva-bhūtāni | all beings | सब प्राणियों को
    ca | and | और
    ātmani | in the Self | आत्मा में
    īkṣate | sees | देखता है
    yoga-yukta-ātmā | one with mind steadfast in yoga | योगयुक्त मन वाला
    sarvatra | everywhere | सब जगह
    sama-darśanaḥ | seeing the same | समान दृष्टि वाला

- verse: 30
  speaker: Krishna
  lines:
    - यो मां पश्यति सर्वत्र सर्वं च मयि पश्यति
    - तस्याहं न प्रणश्यामि स च मे न प्रणश्यति
  en: >-
    When a person sees me in every place and sees all things in me, I do not pass from his sight, and he does not pass from mine.
  hi: >-
    जो मुझे सब जगह देखता है और सब कुछ मुझमें देखता है, उससे मैं कभी ओझल नहीं होता और वह मुझसे कभी ओझल नहीं होता।
  words: |
    yaḥ | who | जो
    mām | me | मुझे
    paśyati | sees | देखता है
    sarvatra | everywhere | सब जगह
    sarvam | everything | सब कुछ
    ca | and | और
    mayi | in me | मुझमें
    paśyati | sees | देखता है
    tasya | to him | उसके लिए
    aham | I | मैं
    na | not | नहीं
    praṇaśyāmi | am lost | ओझल होता हूँ
    saḥ | he | वह
    ca | and | और
    me | to me | मेरे लिए
    na | not | नहीं
    praṇaśyati | is lost | ओझल होता है

- verse: 31
  speaker: Krishna
  lines:
    - सर्वभूतस्थितं यो मां भजत्येकत्वमास्थितः
    - सर्वथा वर्तमानोऽपि स योगी मयि वर्तते
  en: >-
    The yogi who is established in oneness and worships me as dwelling in all beings lives in me, whatever his way of life.
  hi: >-
    जो एकत्व में स्थित होकर सब प्राणियों में बसे हुए मुझको भजता है, वह योगी चाहे जिस प्रकार रहे, मुझमें ही रहता है।
  words: |
    sarva-bhūta-sthitam | dwelling in all beings | सब प्राणियों में स्थित
    yaḥ | who | जो
    mām | me | मुझको
    bhajati | worships | भजता है
    ekatvam | in oneness | एकत्व में
    āsthitaḥ | established | स्थित होकर
    sarvathā | in whatever way | किसी भी प्रकार से
    vartamānaḥ | living | रहता हुआ
    api | even | भी
    saḥ | that | वह
    yogī | yogi | योगी
    mayi | in me | मुझमें
    vartate | lives | रहता है

- verse: 32
  speaker: Krishna
  lines:
    - आत्मौपम्येन सर्वत्र समं पश्यति योऽर्जुन
    - सुखं वा यदि वा दुःखं स योगी परमो मतः
  en: >-
    One who sees everyone as like himself, Arjuna, and their pleasure or pain as the same as his own, is held to be the highest yogi.
  hi: >-
    हे अर्जुन, जो सबको अपने जैसा मानकर उनके सुख या दुःख को अपने सुख-दुःख के समान देखता है, वह योगी सर्वश्रेष्ठ माना गया है।
  words: |
    ātma-aupamyena | by likeness to himself | अपने जैसा मानकर
    sarvatra | in everyone | सबमें
    samam | the same | समान
    paśyati | sees | देखता है
    yaḥ | who | जो
    arjuna | O Arjuna | हे अर्जुन
    sukham | pleasure | सुख को
    vā | whether | चाहे
    yadi | if | यदि
    vā | or | अथवा
    duḥkham | pain | दुःख को
    saḥ | that | वह
    yogī | yogi | योगी
    paramaḥ | the highest | परम श्रेष्ठ
    mataḥ | is held to be | माना गया है

- verse: 33
  speaker: Arjuna
  lines:
    - योऽयं योगस्त्वया प्रोक्तः साम्येन मधुसूदन
    - एतस्याहं न पश्यामि चञ्चलत्वात्स्थितिं स्थिराम्
  en: >-
    You have taught this yoga as evenness of mind, Madhusudana, but because of restlessness I do not see how it can stand firm.
  hi: >-
    हे मधुसूदन, आपने समता के रूप में जो यह योग बताया है, चंचलता के कारण मुझे यह स्थिर टिकता दिखाई नहीं देता।
  words: |
    yaḥ | which | जो
    ayam | this | यह
    yogaḥ | yoga | योग
    tvayā | by you | आपके द्वारा
    proktaḥ | has been taught | बताया गया है
    sāmyena | as evenness of mind | समता के रूप में
    madhusūdana | O Madhusudana (Krishna) | हे मधुसूदन (कृष्ण)
    etasya | of this | इसकी
    aham | I | मैं
    na | not | नहीं
    paśyāmi | see | देखता हूँ
    cañcalatvāt | because of restlessness | चंचलता के कारण
    sthitim | a footing | स्थिति को
    sthirām | firm | स्थिर

- verse: 34
  speaker: Arjuna
  lines:
    - चञ्चलं हि मनः कृष्ण प्रमाथि बलवद्दृढम्
    - तस्याहं निग्रहं मन्ये वायोरिव सुदुष्करम्
  en: >-
    For the mind is restless, Krishna, turbulent, strong and stubborn. To hold it back seems to me very hard, like holding back the wind.
  hi: >-
    क्योंकि हे कृष्ण, मन चंचल है, मथ डालने वाला, बलवान और हठी है। उसे वश में करना मैं वायु को रोकने के समान अत्यंत कठिन मानता हूँ।
  words: |
    cañcalam | restless | चंचल
    hi | for | क्योंकि
    manaḥ | the mind | मन
    kṛṣṇa | O Krishna | हे कृष्ण
    pramāthi | turbulent | मथ डालने वाला
    balavat | strong | बलवान
    dṛḍham | stubborn | हठी
    tasya | its | उसके
    aham | I | मैं
    nigraham | restraint | नियंत्रण को
    manye | think | मानता हूँ
    vāyoḥ | that of the wind | वायु के
    iva | like | समान
    suduṣkaram | very hard to achieve | अत्यंत कठिन

- verse: 35
  speaker: Krishna
  lines:
    - असंशयं महाबाहो मनो दुर्निग्रहं चलम्
    - अभ्यासेन तु कौन्तेय वैराग्येण च गृह्यते
  en: >-
    Without doubt, mighty-armed one, the mind is restless and hard to hold back. But by practice and by dispassion, son of Kunti, it can be held.
  hi: >-
    हे महाबाहु, निस्संदेह मन चंचल है और कठिनाई से वश में आता है। परंतु हे कुंतीपुत्र, अभ्यास और वैराग्य से वह वश में हो जाता है।
  words: |
    asaṃśayam | without doubt | निस्संदेह
    mahā-bāho | O mighty-armed one (Arjuna) | हे महाबाहु (अर्जुन)
    manaḥ | the mind | मन
    durnigraham | hard to hold back | वश में करने में कठिन
    calam | restless | चंचल
    abhyāsena | by practice | अभ्यास से
    tu | but | परंतु
    kaunteya | O son of Kunti (Arjuna) | हे कुंतीपुत्र (अर्जुन)
    vairāgyeṇa | by dispassion | वैराग्य से
    ca | and | और
    gṛhyate | it is held | वश में किया जाता है

- verse: 36
  speaker: Krishna
  lines:
    - असंयतात्मना योगो दुष्प्राप इति मे मतिः
    - वश्यात्मना तु यतता शक्योऽवाप्तुमुपायतः
  en: >-
    In my view, yoga is hard to attain for one whose mind is unrestrained. But one who has mastered his mind and strives can attain it by the right means.
  hi: >-
    जिसका मन वश में नहीं है, उसके लिए योग को पाना कठिन है, ऐसा मेरा मत है। परंतु जिसका मन वश में है और जो प्रयत्न करता है, वह उचित उपाय से उसे पा सकता है।
  words: |
    asaṃyata-ātmanā | by one of unrestrained mind | असंयत मन वाले से
    yogaḥ | yoga | योग
    duṣprāpaḥ | hard to attain | कठिनाई से मिलने वाला
    iti | such | ऐसा
    me | my | मेरा
    matiḥ | view | मत
    vaśya-ātmanā | by one of mastered mind | वशीभूत मन वाले से
    tu | but | परंतु
    yatatā | who strives | प्रयत्न करने वाले से
    śakyaḥ | it is possible | संभव है
    avāptum | to attain | पाया जाना
    upāyataḥ | by the right means | उचित उपाय से

- verse: 37
  speaker: Arjuna
  lines:
    - अयतिः श्रद्धयोपेतो योगाच्चलितमानसः
    - अप्राप्य योगसंसिद्धिं कां गतिं कृष्ण गच्छति
  en: >-
    If someone has faith but does not strive enough, and his mind strays from yoga, so that he fails to reach perfection in yoga, what end does he come to, Krishna?
  hi: >-
    हे कृष्ण, जो श्रद्धा तो रखता है पर पूरा प्रयत्न नहीं करता, और जिसका मन योग से विचलित हो गया है, वह योग की सिद्धि न पाकर किस गति को प्राप्त होता है?
  words: |
    ayatiḥ | one who does not strive | पूरा प्रयत्न न करने वाला
    śraddhayā | with faith | श्रद्धा से
    upetaḥ | endowed | युक्त
    yogāt | from yoga | योग से
    calita-mānasaḥ | whose mind has strayed | विचलित मन वाला
    aprāpya | not having reached | न पाकर
    yoga-saṃsiddhim | perfection in yoga | योग की सिद्धि को
    kām | to what | किस
    gatim | end | गति को
    kṛṣṇa | O Krishna | हे कृष्ण
    gacchati | does he go | प्राप्त होता है

- verse: 38
  speaker: Arjuna
  lines:
    - कच्चिन्नोभयविभ्रष्टश्छिन्नाभ्रमिव नश्यति
    - अप्रतिष्ठो महाबाहो विमूढो ब्रह्मणः पथि
  en: >-
    Fallen from both, with nowhere to stand and bewildered on the path to Brahman, does he not perish like a torn cloud, mighty-armed one?
  hi: >-
    हे महाबाहु, ब्रह्म के मार्ग में भटका हुआ और आश्रयहीन वह मनुष्य दोनों ओर से गिरकर कहीं छिन्न-भिन्न बादल की तरह नष्ट तो नहीं हो जाता?
  words: |
    kaccit | can it be that | कहीं
    na | not | तो नहीं
    ubhaya-vibhraṣṭaḥ | fallen from both | दोनों ओर से गिरा हुआ
    chinna-abhram | a torn cloud | छिन्न-भिन्न बादल
    iva | like | की तरह
    naśyati | he perishes | नष्ट हो जाता है
    apratiṣṭhaḥ | with nowhere to stand | आश्रयहीन
    mahā-bāho | O mighty-armed one (Krishna) | हे महाबाहु (कृष्ण)
    vimūḍhaḥ | bewildered | भटका हुआ
    brahmaṇaḥ | of Brahman | ब्रह्म के
    pathi | on the path | मार्ग में

- verse: 39
  speaker: Arjuna
  lines:
    - एतन्मे संशयं कृष्ण छेत्तुमर्हस्यशेषतः
    - त्वदन्यः संशयस्यास्य छेत्ता न ह्युपपद्यते
  en: >-
    Please cut away this doubt of mine completely, Krishna, for no one but you can be found to cut this doubt away.
  hi: >-
    हे कृष्ण, मेरे इस संशय को आप पूरी तरह काट दीजिए; क्योंकि आपके सिवा इस संशय को काटने वाला कोई दूसरा मिलना संभव नहीं है।
  words: |
    etat | this | इस
    me | my | मेरे
    saṃśayam | doubt | संशय को
    kṛṣṇa | O Krishna | हे कृष्ण
    chettum | to cut away | काटने के
    arhasi | you ought | आप योग्य हैं
    aśeṣataḥ | completely | पूरी तरह
    tvat-anyaḥ | other than you | आपके सिवा दूसरा
    saṃśayasya | of doubt | संशय का
    asya | this | इस
    chettā | a remover | काटने वाला
    na | not | नहीं
    hi | for | क्योंकि
    upapadyate | is to be found | मिलना संभव है

- verse: 40
  speaker: Krishna
  lines:
    - पार्थ नैवेह नामुत्र विनाशस्तस्य विद्यते
    - न हि कल्याणकृत्कश्चिद्दुर्गतिं तात गच्छति
  en: >-
    Partha, there is no ruin for him, either in this world or in the next. For no one who does good, dear one, comes to a bad end.
  hi: >-
    हे पार्थ, उसका विनाश न इस लोक में होता है, न परलोक में; क्योंकि हे तात, शुभ कर्म करने वाला कोई भी दुर्गति को प्राप्त नहीं होता।
  words: |
    pārtha | O Partha (Arjuna) | हे पार्थ (अर्जुन)
    na | neither | न
    eva | indeed | तो
    iha | in this world | इस लोक में
    na | nor | न
    amutra | in the next world | परलोक में
    vināśaḥ | ruin | विनाश
    tasya | for him | उसका
    vidyate | there is | होता है
    na | not | नहीं
    hi | for | क्योंकि
    kalyāṇa-kṛt | who does good | शुभ कर्म करने वाला
    kaścit | anyone | कोई भी
    durgatim | to a bad end | दुर्गति को
    tāta | O dear one (Arjuna) | हे तात (अर्जुन)
    gacchati | goes | प्राप्त होता है

- verse: 41
  speaker: Krishna
  lines:
    - प्राप्य पुण्यकृतां लोकानुषित्वा शाश्वतीः समाः
    - शुचीनां श्रीमतां गेहे योगभ्रष्टोऽभिजायते
  en: >-
    Having reached the worlds of those who do good and lived there for countless years, one who has fallen from yoga is born in the home of the pure and prosperous.
  hi: >-
    योग से गिरा हुआ मनुष्य पुण्य करने वालों के लोकों को पाकर और वहाँ अनगिनत वर्षों तक रहकर, पवित्र और संपन्न लोगों के घर में जन्म लेता है।
  words: |
    prāpya | having reached | पाकर
    puṇya-kṛtām | of those who do good | पुण्य करने वालों के
    lokān | the worlds | लोकों को
    uṣitvā | having lived | रहकर
    śāśvatīḥ | for countless | अनगिनत
    samāḥ | years | वर्षों तक
    śucīnām | of the pure | पवित्र लोगों के
    śrīmatām | of the prosperous | संपन्न लोगों के
    gehe | in the home | घर में
    yoga-bhraṣṭaḥ | one fallen from yoga | योग से गिरा हुआ
    abhijāyate | is born | जन्म लेता है

- verse: 42
  speaker: Krishna
  lines:
    - अथवा योगिनामेव कुले भवति धीमताम्
    - एतद्धि दुर्लभतरं लोके जन्म यदीदृशम्
  en: >-
    Or else he is born into a family of wise yogis. A birth such as this is indeed still harder to gain in the world.
  hi: >-
    अथवा वह बुद्धिमान योगियों के ही कुल में जन्म लेता है। ऐसा जो जन्म है, वह संसार में निश्चय ही और भी दुर्लभ है।
  words: |
    athavā | or else | अथवा
    yoginām | of yogis | योगियों के
    eva | indeed | ही
    kule | in a family | कुल में
    bhavati | he is born | जन्म लेता है
    dhīmatām | of the wise | बुद्धिमानों के
    etat | this | यह
    hi | indeed | निश्चय ही
    durlabhataram | still harder to gain | और भी दुर्लभ
    loke | in the world | संसार में
    janma | a birth | जन्म
    yat | which is | जो
    īdṛśam | of this kind | ऐसा

- verse: 43
  speaker: Krishna
  lines:
    - तत्र तं बुद्धिसंयोगं लभते पौर्वदेहिकम्
    - यतते च ततो भूयः संसिद्धौ कुरुनन्दन
  en: >-
    There he regains the link with the understanding he had in his former body, and from there he strives once more for perfection, joy of the Kurus.
  hi: >-
    हे कुरुनंदन, वहाँ वह पिछले शरीर में पाई हुई उसी बुद्धि से जुड़ जाता है, और वहीं से सिद्धि के लिए फिर प्रयत्न करता है।
  words: |
    tatra | there | वहाँ
    tam | that | उस
    buddhi-saṃyogam | link with the understanding | बुद्धि के संयोग को
    labhate | he regains | पाता है
    paurva-dehikam | belonging to his former body | पिछले शरीर के
    yatate | he strives | प्रयत्न करता है
    ca | and | और
    tataḥ | from there | वहाँ से
    bhūyaḥ | once more | फिर
    saṃsiddhau | for perfection | सिद्धि के लिए
    kuru-nandana | O joy of the Kurus (Arjuna) | हे कुरुनंदन (अर्जुन)

- verse: 44
  speaker: Krishna
  lines:
    - पूर्वाभ्यासेन तेनैव ह्रियते ह्यवशोऽपि सः
    - जिज्ञासुरपि योगस्य शब्दब्रह्मातिवर्तते
  en: >-
    For by that same former practice he is carried along, even in spite of himself. Even one who only wishes to know yoga passes beyond the word of the Veda.
  hi: >-
    क्योंकि उसी पहले के अभ्यास से वह न चाहते हुए भी खिंचा चला जाता है। योग को जानने की इच्छा रखने वाला भी वेदरूप शब्दब्रह्म को पार कर जाता है।
  words: |
    pūrva-abhyāsena | by former practice | पहले के अभ्यास से
    tena | by that | उस
    eva | very | ही
    hriyate | is carried along | खींचा जाता है
    hi | for | क्योंकि
    avaśaḥ | in spite of himself | विवश होकर
    api | even | भी
    saḥ | he | वह
    jijñāsuḥ | one who wishes to know | जिज्ञासु
    api | even | भी
    yogasya | of yoga | योग का
    śabda-brahma | the word of the Veda | वेदरूप शब्दब्रह्म को
    ativartate | passes beyond | पार कर जाता है

- verse: 45
  speaker: Krishna
  lines:
    - प्रयत्नाद्यतमानस्तु योगी संशुद्धकिल्बिषः
    - अनेकजन्मसंसिद्धस्ततो याति परां गतिम्
  en: >-
    But the yogi who strives with earnest effort, cleansed of sin and perfected through many births, then reaches the highest goal.
  hi: >-
    परंतु लगन से प्रयत्न करने वाला योगी पापों से शुद्ध होकर और अनेक जन्मों में सिद्ध होकर, फिर परम गति को प्राप्त होता है।
  words: |
    prayatnāt | with earnest effort | लगन से
    yatamānaḥ | striving | प्रयत्न करता हुआ
    tu | but | परंतु
    yogī | the yogi | योगी
    saṃśuddha-kilbiṣaḥ | cleansed of sin | पापों से शुद्ध हुआ
    aneka-janma-saṃsiddhaḥ | perfected through many births | अनेक जन्मों में सिद्ध हुआ
    tataḥ | then | फिर
    yāti | reaches | प्राप्त होता है
    parām | the highest | परम
    gatim | goal | गति को

- verse: 46
  speaker: Krishna
  lines:
    - तपस्विभ्योऽधिको योगी ज्ञानिभ्योऽपि मतोऽधिकः
    - कर्मिभ्यश्चाधिको योगी तस्माद्योगी भवार्जुन
  en: >-
    The yogi is greater than those who practise austerity; he is held to be greater even than those who have knowledge; and the yogi is greater than those who perform actions. Therefore be a yogi, Arjuna.
  hi: >-
    योगी तपस्वियों से श्रेष्ठ है, ज्ञानियों से भी श्रेष्ठ माना गया है, और कर्म करने वालों से भी योगी श्रेष्ठ है। इसलिए हे अर्जुन, तुम योगी बनो।
  words: |
    tapasvibhyaḥ | than those who practise austerity | तपस्वियों से
    adhikaḥ | greater | श्रेष्ठ
    yogī | the yogi | योगी
    jñānibhyaḥ | than those who have knowledge | ज्ञानियों से
    api | even | भी
    mataḥ | is held to be | माना गया है
    adhikaḥ | greater | श्रेष्ठ
    karmibhyaḥ | than those who perform actions | कर्म करने वालों से
    ca | and | और
    adhikaḥ | greater | श्रेष्ठ
    yogī | the yogi | योगी
    tasmāt | therefore | इसलिए
    yogī | a yogi | योगी
    bhava | be | बनो
    arjuna | O Arjuna | हे अर्जुन

- verse: 47
  speaker: Krishna
  lines:
    - योगिनामपि सर्वेषां मद्गतेनान्तरात्मना
    - श्रद्धावान्भजते यो मां स मे युक्ततमो मतः
  en: >-
    And of all yogis, the one who worships me with faith, his inmost self absorbed in me, I hold to be the most steadfast in yoga.
  hi: >-
    सब योगियों में भी जो श्रद्धावान मुझमें लगी हुई अंतरात्मा से मुझे भजता है, उसे मैं सबसे बढ़कर योगयुक्त मानता हूँ।
  words: |
    yoginām | among yogis | योगियों में
    api | even | भी
    sarveṣām | all | सब
    mat-gatena | absorbed in me | मुझमें लगी हुई
    antaḥ-ātmanā | with his inmost self | अंतरात्मा से
    śraddhāvān | full of faith | श्रद्धावान
    bhajate | worships | भजता है
    yaḥ | who | जो
    mām | me | मुझे
    saḥ | he | वह
    me | by me | मेरे द्वारा
    yuktatamaḥ | most steadfast in yoga | सबसे बढ़कर योगयुक्त
    mataḥ | is held to be | माना गया है
