- verse: 1
  speaker: Krishna
  lines:
    - ऊर्ध्वमूलमधःशाखमश्वत्थं प्राहुरव्ययम्
    - छन्दांसि यस्य पर्णानि यस्तं वेद स वेदवित्
  en: >-
    They tell of an imperishable ashvattha tree with its roots above and its branches below, whose leaves are the Vedic hymns. Whoever knows it knows the Vedas.
  hi: >-
    एक अविनाशी अश्वत्थ वृक्ष बताया जाता है, जिसकी जड़ ऊपर है, शाखाएँ नीचे हैं और वेदों के छंद जिसके पत्ते हैं। जो उसे जानता है, वह वेदों का ज्ञाता है।
  words: |
    ūrdhva-mūlam | with roots above | ऊपर जड़ वाले
    adhaḥ-śākham | with branches below | नीचे शाखाओं वाले
    aśvattham | the ashvattha (sacred fig) | अश्वत्थ (पीपल) को
    prāhuḥ | they tell of | कहते हैं
    avyayam | imperishable | अविनाशी
    chandāṃsi | the Vedic hymns | वेदों के छंद
    yasya | whose | जिसके
    parṇāni | leaves | पत्ते
    yaḥ | whoever | जो
    tam | it | उसे
    veda | knows | जानता है
    saḥ | he | वह
    veda-vit | a knower of the Vedas | वेदों का ज्ञाता

- verse: 2
  speaker: Krishna
  lines:
    - अधश्चोर्ध्वं प्रसृतास्तस्य शाखा गुणप्रवृद्धा विषयप्रवालाः
    - अधश्च मूलान्यनुसन्ततानि कर्मानुबन्धीनि मनुष्यलोके
  en: >-
    Its branches spread below and above, fed by the gunas, with the sense objects as their shoots. And its roots stretch on downwards, giving rise to actions in the human world.
  hi: >-
    गुणों से बढ़ी हुई और विषयरूपी कोंपलों वाली उसकी शाखाएँ नीचे और ऊपर फैली हैं। और मनुष्यलोक में कर्मों को जन्म देने वाली उसकी जड़ें नीचे फैलती चली गई हैं।
  words: |
    adhaḥ | below | नीचे
    ca | and | और
    ūrdhvam | above | ऊपर
    prasṛtāḥ | are spread | फैली हैं
    tasya | its | उसकी
    śākhāḥ | branches | शाखाएँ
    guṇa-pravṛddhāḥ | fed by the gunas | गुणों से बढ़ी हुई
    viṣaya-pravālāḥ | with sense objects as shoots | विषयरूपी कोंपलों वाली
    adhaḥ | downwards | नीचे
    ca | and | और
    mūlāni | the roots | जड़ें
    anusantatāni | stretch on | फैलती चली गई हैं
    karma-anubandhīni | giving rise to actions | कर्मों को जन्म देने वाली
    manuṣya-loke | in the human world | मनुष्यलोक में

- verse: 3
  speaker: Krishna
  lines:
    - न रूपमस्येह तथोपलभ्यते नान्तो न चादिर्न च सम्प्रतिष्ठा
    - अश्वत्थमेनं सुविरूढमूलमसङ्गशस्त्रेण दृढेन छित्त्वा
  en: >-
    Here no one can make out its form as it is, nor where it ends, where it begins or what it stands on. This deep-rooted ashvattha must first be cut down with the firm blade of non-attachment.
  hi: >-
    यहाँ न इसका वैसा रूप दिखाई देता है, न अंत, न आदि और न आधार। गहरी जमी जड़ों वाले इस अश्वत्थ को पहले अनासक्ति के दृढ़ शस्त्र से काटना चाहिए।
  words: |
    na | not | नहीं
    rūpam | form | रूप
    asya | its | इसका
    iha | here | यहाँ
    tathā | as such | वैसा
    upalabhyate | is perceived | दिखाई देता है
    na | nor | न
    antaḥ | the end | अंत
    na | nor | न
    ca | and | और
    ādiḥ | the beginning | आदि
    na | nor | न
    ca | and | और
    sampratiṣṭhā | the foundation | आधार
    aśvattham | ashvattha tree | अश्वत्थ को
    enam | this | इस
    su-virūḍha-mūlam | deeply rooted | गहरी जमी जड़ों वाले
    asaṅga-śastreṇa | with the blade of non-attachment | अनासक्ति के शस्त्र से
    dṛḍhena | firm | दृढ़
    chittvā | having cut down | काटकर

- verse: 4
  speaker: Krishna
  lines:
    - ततः पदं तत्परिमार्गितव्यं यस्मिन्गता न निवर्तन्ति भूयः
    - तमेव चाद्यं पुरुषं प्रपद्ये यतः प्रवृत्तिः प्रसृता पुराणी
  en: >-
    Then one should seek that place from which those who have reached it never return, thinking, “I take refuge in that first Person alone, from whom the ancient stream of activity has flowed.”
  hi: >-
    उसके बाद उस पद को खोजना चाहिए, जहाँ पहुँचे हुए लोग फिर नहीं लौटते, इस भाव से कि “मैं उसी आदि पुरुष की शरण लेता हूँ, जिससे पुरातन प्रवृत्ति फैली है।”
  words: |
    tataḥ | then | उसके बाद
    padam | place | पद
    tat | that | वह
    parimārgitavyam | should be sought | खोजा जाना चाहिए
    yasmin | to which | जिसमें
    gatāḥ | those who have gone | पहुँचे हुए लोग
    na | not | नहीं
    nivartanti | return | लौटते हैं
    bhūyaḥ | again | फिर
    tam | in that | उस
    eva | alone | ही
    ca | and | और
    ādyam | first | आदि
    puruṣam | in the Person | पुरुष की
    prapadye | I take refuge | मैं शरण लेता हूँ
    yataḥ | from whom | जिससे
    pravṛttiḥ | the stream of activity | प्रवृत्ति
    prasṛtā | has flowed | फैली है
    purāṇī | ancient | पुरातन

- verse: 5
  speaker: Krishna
  lines:
    - निर्मानमोहा जितसङ्गदोषा अध्यात्मनित्या विनिवृत्तकामाः
    - द्वन्द्वैर्विमुक्ताः सुखदुःखसंज्ञैर्गच्छन्त्यमूढाः पदमव्ययं तत्
  en: >-
    The undeluded reach that imperishable place. They have no pride or delusion, have overcome the fault of attachment and always dwell on the inner Self. Their desires are stilled, and they are released from the opposites called pleasure and pain.
  hi: >-
    जो मान और मोह से रहित हैं, आसक्ति के दोष को जीत चुके हैं, सदा अध्यात्म में स्थित हैं, जिनकी कामनाएँ शांत हो गई हैं और जो सुख-दुःख नामक द्वंद्वों से मुक्त हैं, वे भ्रमरहित लोग उस अविनाशी पद को पाते हैं।
  words: |
    nirmāna-mohāḥ | free of pride and delusion | मान और मोह से रहित
    jita-saṅga-doṣāḥ | having overcome attachment’s fault | आसक्ति का दोष जीते हुए
    adhyātma-nityāḥ | always dwelling on the inner Self | सदा अध्यात्म में स्थित
    vinivṛtta-kāmāḥ | with desires stilled | शांत हुई कामनाओं वाले
    dvandvaiḥ | from the opposites | द्वंद्वों से
    vimuktāḥ | released | मुक्त
    sukha-duḥkha-saṃjñaiḥ | called pleasure and pain | सुख-दुःख नामक
    gacchanti | reach | पाते हैं
    amūḍhāḥ | the undeluded | भ्रमरहित लोग
    padam | place | पद को
    avyayam | imperishable | अविनाशी
    tat | that | उस

- verse: 6
  speaker: Krishna
  lines:
    - न तद्भासयते सूर्यो न शशाङ्को न पावकः
    - यद्गत्वा न निवर्तन्ते तद्धाम परमं मम
  en: >-
    The sun does not light it, nor the moon, nor fire. Those who go there do not return. That is my supreme abode.
  hi: >-
    उसे न सूर्य प्रकाशित करता है, न चंद्रमा, न अग्नि। जहाँ जाकर लोग लौटते नहीं, वह मेरा परम धाम है।
  words: |
    na | not | न
    tat | it | उसे
    bhāsayate | lights | प्रकाशित करता है
    sūryaḥ | the sun | सूर्य
    na | nor | न
    śaśāṅkaḥ | the moon | चंद्रमा
    na | nor | न
    pāvakaḥ | fire | अग्नि
    yat | to which | जहाँ
    gatvā | having gone | जाकर
    na | not | नहीं
    nivartante | they return | लौटते हैं
    tat | that | वह
    dhāma | abode | धाम
    paramam | supreme | परम
    mama | my | मेरा

- verse: 7
  speaker: Krishna
  lines:
    - ममैवांशो जीवलोके जीवभूतः सनातनः
    - मनःषष्ठानीन्द्रियाणि प्रकृतिस्थानि कर्षति
  en: >-
    It is a part of me, an eternal part, that becomes the living soul in the world of the living. It draws in the senses that rest in nature, and the mind as their sixth.
  hi: >-
    मेरा ही सनातन अंश जीवलोक में जीव बनकर प्रकृति में स्थित इंद्रियों को, जिनमें छठा मन है, अपनी ओर खींचता है।
  words: |
    mama | my | मेरा
    eva | own | ही
    aṃśaḥ | portion | अंश
    jīva-loke | in the living world | जीवलोक में
    jīva-bhūtaḥ | become a living soul | जीव बना हुआ
    sanātanaḥ | eternal | सनातन
    manaḥ-ṣaṣṭhāni | with the mind as sixth | जिनमें छठा मन है
    indriyāṇi | the senses | इंद्रियों को
    prakṛti-sthāni | resting in nature | प्रकृति में स्थित
    karṣati | draws | खींचता है

- verse: 8
  speaker: Krishna
  lines:
    - शरीरं यदवाप्नोति यच्चाप्युत्क्रामतीश्वरः
    - गृहीत्वैतानि संयाति वायुर्गन्धानिवाशयात्
  en: >-
    When the indwelling lord gains a body, and also when he leaves one, he takes these senses and the mind with him, as the wind carries scents from their source.
  hi: >-
    देह का स्वामी जब शरीर पाता है और जब उसे छोड़ता है, तब इन इंद्रियों और मन को साथ लेकर जाता है, जैसे वायु गंधों को उनके स्थान से ले जाती है।
  words: |
    śarīram | a body | शरीर को
    yat | when | जब
    avāpnoti | gains | पाता है
    yat | when | जब
    ca | and | और
    api | also | भी
    utkrāmati | leaves | छोड़ता है
    īśvaraḥ | the indwelling lord | देह का स्वामी
    gṛhītvā | taking | लेकर
    etāni | these (senses and mind) | इन्हें (इंद्रियों और मन को)
    saṃyāti | he goes | जाता है
    vāyuḥ | the wind | वायु
    gandhān | scents | गंधों को
    iva | as | जैसे
    āśayāt | from their source | उनके स्थान से

- verse: 9
  speaker: Krishna
  lines:
    - श्रोत्रं चक्षुः स्पर्शनं च रसनं घ्राणमेव च
    - अधिष्ठाय मनश्चायं विषयानुपसेवते
  en: >-
    He takes charge of hearing, sight, touch, taste and smell, and of the mind as well, and so experiences the sense objects.
  hi: >-
    यह कान, आँख, त्वचा, जीभ, नाक और मन का अधिष्ठाता बनकर विषयों का सेवन करता है।
  words: |
    śrotram | hearing | कान का
    cakṣuḥ | sight | आँख का
    sparśanam | touch | त्वचा का
    ca | and | और
    rasanam | taste | जीभ का
    ghrāṇam | smell | नाक का
    eva | indeed | ही
    ca | and | और
    adhiṣṭhāya | taking charge of | अधिष्ठाता बनकर
    manaḥ | the mind | मन का
    ca | as well | भी
    ayam | he (the living soul) | यह (जीव)
    viṣayān | the sense objects | विषयों का
    upasevate | experiences | सेवन करता है

- verse: 10
  speaker: Krishna
  lines:
    - उत्क्रामन्तं स्थितं वापि भुञ्जानं वा गुणान्वितम्
    - विमूढा नानुपश्यन्ति पश्यन्ति ज्ञानचक्षुषः
  en: >-
    The deluded do not see him when he leaves the body, when he stays in it, or when, joined with the gunas, he experiences things. Those who have the eye of knowledge see.
  hi: >-
    शरीर छोड़ते हुए, उसमें रहते हुए अथवा गुणों से युक्त होकर भोगते हुए भी उसे मूढ़ लोग नहीं देखते; ज्ञान के नेत्र वाले देखते हैं।
  words: |
    utkrāmantam | him who is leaving | शरीर छोड़ते हुए को
    sthitam | staying | रहते हुए को
    vā | or | अथवा
    api | even | भी
    bhuñjānam | experiencing | भोगते हुए को
    vā | or | अथवा
    guṇa-anvitam | joined with the gunas | गुणों से युक्त को
    vimūḍhāḥ | the deluded | मूढ़ लोग
    na | not | नहीं
    anupaśyanti | see | देखते हैं
    paśyanti | see | देखते हैं
    jñāna-cakṣuṣaḥ | those with knowledge’s eye | ज्ञान के नेत्र वाले

- verse: 11
  speaker: Krishna
  lines:
    - यतन्तो योगिनश्चैनं पश्यन्त्यात्मन्यवस्थितम्
    - यतन्तोऽप्यकृतात्मानो नैनं पश्यन्त्यचेतसः
  en: >-
    Yogis who strive see him dwelling within themselves. But those whose minds are unrefined and who lack discernment do not see him, even though they strive.
  hi: >-
    प्रयत्न करने वाले योगी इसे अपने भीतर स्थित देखते हैं। पर जिनका मन शुद्ध नहीं हुआ, वे विवेकहीन लोग प्रयत्न करते हुए भी इसे नहीं देखते।
  words: |
    yatantaḥ | striving | प्रयत्न करते हुए
    yoginaḥ | yogis | योगी
    ca | and | और
    enam | him | इसे
    paśyanti | see | देखते हैं
    ātmani | within themselves | अपने भीतर
    avasthitam | dwelling | स्थित
    yatantaḥ | striving | प्रयत्न करते हुए
    api | even though | भी
    akṛta-ātmānaḥ | those of unrefined mind | अशुद्ध मन वाले
    na | not | नहीं
    enam | him | इसे
    paśyanti | see | देखते हैं
    acetasaḥ | lacking discernment | विवेकहीन

- verse: 12
  speaker: Krishna
  lines:
    - यदादित्यगतं तेजो जगद्भासयतेऽखिलम्
    - यच्चन्द्रमसि यच्चाग्नौ तत्तेजो विद्धि मामकम्
  en: >-
    The splendour in the sun that lights the whole world, the splendour in the moon and in fire: know that splendour to be mine.
  hi: >-
    सूर्य में स्थित जो तेज सारे जगत को प्रकाशित करता है, जो चंद्रमा में है और जो अग्नि में है, उस तेज को मेरा जानो।
  words: |
    yat | which | जो
    āditya-gatam | present in the sun | सूर्य में स्थित
    tejaḥ | splendour | तेज
    jagat | the world | जगत को
    bhāsayate | lights | प्रकाशित करता है
    akhilam | whole | सारे
    yat | which | जो
    candramasi | in the moon | चंद्रमा में
    yat | which | जो
    ca | and | और
    agnau | in fire | अग्नि में
    tat | that | उस
    tejaḥ | splendour | तेज को
    viddhi | know | जानो
    māmakam | as mine | मेरा

- verse: 13
  speaker: Krishna
  lines:
    - गामाविश्य च भूतानि धारयाम्यहमोजसा
    - पुष्णामि चौषधीः सर्वाः सोमो भूत्वा रसात्मकः
  en: >-
    Entering the earth, I uphold beings with my strength. And becoming the moon, whose essence is sap, I nourish all the plants.
  hi: >-
    मैं पृथ्वी में प्रवेश करके अपनी शक्ति से प्राणियों को धारण करता हूँ, और रसमय चंद्रमा होकर सब वनस्पतियों का पोषण करता हूँ।
  words: |
    gām | the earth | पृथ्वी में
    āviśya | entering | प्रवेश करके
    ca | and | और
    bhūtāni | beings | प्राणियों को
    dhārayāmi | uphold | धारण करता हूँ
    aham | I | मैं
    ojasā | with strength | शक्ति से
    puṣṇāmi | I nourish | पोषण करता हूँ
    ca | and | और
    oṣadhīḥ | the plants | वनस्पतियों का
    sarvāḥ | all | सब
    somaḥ | Soma (the moon) | सोम (चंद्रमा)
    bhūtvā | becoming | होकर
    rasa-ātmakaḥ | whose essence is sap | रसमय

- verse: 14
  speaker: Krishna
  lines:
    - अहं वैश्वानरो भूत्वा प्राणिनां देहमाश्रितः
    - प्राणापानसमायुक्तः पचाम्यन्नं चतुर्विधम्
  en: >-
    Becoming the fire of digestion, I dwell in the bodies of living creatures. Joined with the outward and inward breaths, I digest the four kinds of food.
  hi: >-
    मैं वैश्वानर अग्नि होकर प्राणियों के शरीर में रहता हूँ, और प्राण तथा अपान से युक्त होकर चार प्रकार के अन्न को पचाता हूँ।
  words: |
    aham | I | मैं
    vaiśvānaraḥ | Vaishvanara (the fire of digestion) | वैश्वानर (जठराग्नि)
    bhūtvā | becoming | होकर
    prāṇinām | of living creatures | प्राणियों के
    deham | in the body | शरीर में
    āśritaḥ | dwelling | स्थित
    prāṇa-apāna-samāyuktaḥ | joined with outward and inward breaths | प्राण और अपान से युक्त
    pacāmi | I digest | पचाता हूँ
    annam | food | अन्न को
    catuḥ-vidham | of four kinds | चार प्रकार के

- verse: 15
  speaker: Krishna
  lines:
    - सर्वस्य चाहं हृदि सन्निविष्टो मत्तः स्मृतिर्ज्ञानमपोहनं च
    - वेदैश्च सर्वैरहमेव वेद्यो वेदान्तकृद्वेदविदेव चाहम्
  en: >-
    And I am seated in the heart of all. From me come memory, knowledge and their loss. I alone am what is to be known through all the Vedas; I am the maker of Vedanta, and I am the one who knows the Vedas.
  hi: >-
    और मैं सबके हृदय में स्थित हूँ। मुझसे ही स्मृति, ज्ञान और उनका लोप होता है। सब वेदों से जानने योग्य मैं ही हूँ, और वेदांत का रचयिता तथा वेदों का ज्ञाता भी मैं ही हूँ।
  words: |
    sarvasya | of all | सबके
    ca | and | और
    aham | I | मैं
    hṛdi | in the heart | हृदय में
    sanniviṣṭaḥ | seated | स्थित
    mattaḥ | from me | मुझसे
    smṛtiḥ | memory | स्मृति
    jñānam | knowledge | ज्ञान
    apohanam | their loss | उनका लोप
    ca | and | और
    vedaiḥ | through the Vedas | वेदों से
    ca | and | और
    sarvaiḥ | through all | सब
    aham | I | मैं
    eva | alone | ही
    vedyaḥ | to be known | जानने योग्य
    vedānta-kṛt | the maker of Vedanta | वेदांत का रचयिता
    veda-vit | the knower of the Vedas | वेदों का ज्ञाता
    eva | indeed | ही
    ca | and | और
    aham | I | मैं

- verse: 16
  speaker: Krishna
  lines:
    - द्वाविमौ पुरुषौ लोके क्षरश्चाक्षर एव च
    - क्षरः सर्वाणि भूतानि कूटस्थोऽक्षर उच्यते
  en: >-
    There are these two persons in the world, the perishable and the imperishable. The perishable is all beings; the unchanging one is called the imperishable.
  hi: >-
    संसार में ये दो पुरुष हैं, क्षर और अक्षर। सब प्राणी क्षर हैं, और जो निर्विकार है वह अक्षर कहलाता है।
  words: |
    dvau | two | दो
    imau | these | ये
    puruṣau | persons | पुरुष
    loke | in the world | संसार में
    kṣaraḥ | the perishable | क्षर (नाशवान)
    ca | and | और
    akṣaraḥ | the imperishable | अक्षर (अविनाशी)
    eva | indeed | ही
    ca | also | भी
    kṣaraḥ | the perishable | क्षर
    sarvāṇi | all | सब
    bhūtāni | beings | प्राणी
    kūṭa-sthaḥ | the unchanging one | निर्विकार
    akṣaraḥ | the imperishable | अक्षर
    ucyate | is called | कहलाता है

- verse: 17
  speaker: Krishna
  lines:
    - उत्तमः पुरुषस्त्वन्यः परमात्मेत्युदाहृतः
    - यो लोकत्रयमाविश्य बिभर्त्यव्यय ईश्वरः
  en: >-
    But the highest Person is another, called the supreme Self: the changeless Lord who enters the three worlds and sustains them.
  hi: >-
    परंतु उत्तम पुरुष इनसे अन्य है, जो परमात्मा कहा गया है। वह अविनाशी ईश्वर तीनों लोकों में प्रवेश करके उनका भरण-पोषण करता है।
  words: |
    uttamaḥ | the highest | उत्तम
    puruṣaḥ | Person | पुरुष
    tu | but | परंतु
    anyaḥ | another | अन्य
    parama-ātmā | the supreme Self | परमात्मा
    iti | thus | ऐसा
    udāhṛtaḥ | is called | कहा गया है
    yaḥ | who | जो
    loka-trayam | the three worlds | तीनों लोकों में
    āviśya | entering | प्रवेश करके
    bibharti | sustains | भरण-पोषण करता है
    avyayaḥ | changeless | अविनाशी
    īśvaraḥ | the Lord | ईश्वर

- verse: 18
  speaker: Krishna
  lines:
    - यस्मात्क्षरमतीतोऽहमक्षरादपि चोत्तमः
    - अतोऽस्मि लोके वेदे च प्रथितः पुरुषोत्तमः
  en: >-
    Because I am beyond the perishable, and higher even than the imperishable, I am renowned in the world and in the Veda as the Supreme Person.
  hi: >-
    क्योंकि मैं क्षर से परे हूँ और अक्षर से भी उत्तम हूँ, इसलिए लोक में और वेद में पुरुषोत्तम नाम से प्रसिद्ध हूँ।
  words: |
    yasmāt | because | क्योंकि
    kṣaram | the perishable | क्षर से
    atītaḥ | beyond | परे
    aham | I | मैं
    akṣarāt | than the imperishable | अक्षर से
    api | even | भी
    ca | and | और
    uttamaḥ | higher | उत्तम
    ataḥ | therefore | इसलिए
    asmi | I am | हूँ
    loke | in the world | लोक में
    vede | in the Veda | वेद में
    ca | and | और
    prathitaḥ | renowned | प्रसिद्ध
    puruṣa-uttamaḥ | as the Supreme Person | पुरुषोत्तम

- verse: 19
  speaker: Krishna
  lines:
    - यो मामेवमसम्मूढो जानाति पुरुषोत्तमम्
    - स सर्वविद्भजति मां सर्वभावेन भारत
  en: >-
    Whoever, free of delusion, knows me in this way as the Supreme Person knows all, Bharata, and worships me with his whole being.
  hi: >-
    हे भारत, जो मोहरहित होकर इस प्रकार मुझे पुरुषोत्तम जानता है, वह सब कुछ जानने वाला संपूर्ण भाव से मुझे भजता है।
  words: |
    yaḥ | whoever | जो
    mām | me | मुझे
    evam | in this way | इस प्रकार
    asammūḍhaḥ | free of delusion | मोहरहित
    jānāti | knows | जानता है
    puruṣa-uttamam | as the Supreme Person | पुरुषोत्तम
    saḥ | he | वह
    sarva-vit | knowing all | सब कुछ जानने वाला
    bhajati | worships | भजता है
    mām | me | मुझे
    sarva-bhāvena | with his whole being | संपूर्ण भाव से
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)

- verse: 20
  speaker: Krishna
  lines:
    - इति गुह्यतमं शास्त्रमिदमुक्तं मयानघ
    - एतद्बुद्ध्वा बुद्धिमान्स्यात्कृतकृत्यश्च भारत
  en: >-
    So I have told you this most secret teaching, sinless one. Whoever understands it becomes wise, Bharata, and has done all that is to be done.
  hi: >-
    हे निष्पाप, इस प्रकार यह परम गोपनीय शास्त्र मैंने कहा है। हे भारत, इसे समझकर मनुष्य बुद्धिमान और कृतकृत्य हो जाता है।
  words: |
    iti | so | इस प्रकार
    guhyatamam | most secret | परम गोपनीय
    śāstram | teaching | शास्त्र
    idam | this | यह
    uktam | has been told | कहा गया है
    mayā | by me | मेरे द्वारा
    anagha | O sinless one (Arjuna) | हे निष्पाप (अर्जुन)
    etat | this | इसे
    buddhvā | having understood | समझकर
    buddhimān | wise | बुद्धिमान
    syāt | one becomes | हो जाता है
    kṛta-kṛtyaḥ | with every duty done | कृतकृत्य
    ca | and | और
    bhārata | O Bharata (Arjuna) | हे भारत (अर्जुन)
