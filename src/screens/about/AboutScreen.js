import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText.js';
import { Lotus } from '../../components/art/Lotus.js';
import { BackHeader } from '../../components/BackHeader.js';
import { Card, RowGroup } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen, ScrollContent } from '../../components/Screen.js';
import { Section } from '../../components/Section.js';
import { RECITER_CREDITS } from '../../data/credits.js';
import { spacing } from '../../theme/spacing.js';

const PRONUNCIATION_LETTERS = {
  a: 'a',
  longVowels: 'ā  ī  ū',
  vocalicR: 'ṛ',
  c: 'c',
  dentals: 't  d',
  retroflexes: 'ṭ  ḍ  ṇ',
  aspirates: 'th  ph  bh',
  sibilants: 'ś  ṣ',
  nasals: 'ṅ  ñ',
  anusvara: 'ṃ',
  visarga: 'ḥ',
};

function TextSection({ title, text }) {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        <AppText>{text}</AppText>
      </Card>
    </Section>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  const reciters = Object.entries(RECITER_CREDITS).filter(([, name]) => name);
  return (
    <Screen>
      <BackHeader title={t('settings.aboutHeading')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Lotus width={84} />
          <AppText variant="screenTitle">{t('common.appName')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('about.version', { version: packageJson.version })}
          </AppText>
        </View>
        <TextSection title={t('about.privacyHeading')} text={t('about.privacy')} />
        <TextSection title={t('about.textHeading')} text={t('about.text')} />
        {reciters.length > 0 && (
          <Section title={t('about.reciterHeading')}>
            <RowGroup>
              {reciters.map(([voice, name]) => (
                <ListRow
                  key={voice}
                  icon="account-voice"
                  title={name}
                  subtitle={t(`player.voice.${voice}`)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Section title={t('about.pronunciationHeading')}>
          <RowGroup>
            {Object.entries(PRONUNCIATION_LETTERS).map(([key, letters]) => (
              <View key={key} accessible style={styles.pronunciationRow}>
                <AppText variant="rowTitle" face="italic" color="accentText" style={styles.letters}>
                  {letters}
                </AppText>
                <AppText variant="control" style={styles.explanation}>
                  {t(`about.pronunciation.${key}`)}
                </AppText>
              </View>
            ))}
          </RowGroup>
        </Section>
        <TextSection title={t('about.licenceHeading')} text={t('about.licences')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  card: { padding: spacing.lg },
  pronunciationRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  letters: { width: 80 },
  explanation: { flex: 1 },
});
