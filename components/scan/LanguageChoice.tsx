import { StyleSheet } from 'react-native';
import type { GameLanguage } from '@/core/scan/types';
import { languageChosen, selectGameLanguage } from '@/features/scan/slice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ChoiceChip } from '../common/ChoiceChip';
import { Row } from '../common/Row';

const LANGUAGES: [GameLanguage, string][] = [
  ['en', 'English'],
  ['ja', 'Japanese'],
];

export function LanguageChoice() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectGameLanguage);
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Game language" style={styles.choice}>
      {LANGUAGES.map(([language, label]) => (
        <ChoiceChip
          key={language}
          label={label}
          chosen={language === chosen}
          onPress={() => dispatch(languageChosen(language))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '62%', justifyContent: 'flex-end' } });
