import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { FlashList } from '@shopify/flash-list';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { space } from '../../core/theme';
import { searcher } from '../../helpers/searcher';
import { toggled } from '../../helpers/toggled';
import { layout } from '../../styles/layout';
import ActionButton from '../atoms/ActionButton';
import Caption from '../atoms/Caption';
import GlyphButton from '../atoms/GlyphButton';
import CheckRow from '../molecules/CheckRow';
import NoMatches from '../molecules/NoMatches';
import Overlay from '../molecules/Overlay';
import SearchBox from '../molecules/SearchBox';

const MOST_WITHOUT_SEARCH = 7;

export default function ChoiceSheet({ title, options, value, multiple, onChange, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const chosen = new Set(multiple ? value : [value]);
  const long = options.length > MOST_WITHOUT_SEARCH;

  // In a long list, what was already chosen comes first. Rows then keep their place while they are ticked.
  const [leading] = useState(long ? chosen : new Set());
  const search = useMemo(() => {
    const rank = (option) => ((option.value ?? null) === null ? 0 : leading.has(option.value) ? 1 : 2);
    const ordered = [...options].sort((first, second) => rank(first) - rank(second));
    return searcher(ordered, ({ label, detail }) => `${label} ${detail ?? ''}`);
  }, [options, leading]);
  const shown = search(typed);

  const choose = (option) => {
    onChange(multiple ? toggled(value, option.value) : option.value);
    if (!multiple) onClose();
  };
  const row = (option) => (
    <CheckRow
      kind={multiple ? 'checkbox' : 'radio'}
      label={option.label}
      detail={option.detail}
      checked={chosen.has(option.value)}
      onChange={() => choose(option)}
    />
  );

  return (
    <Overlay label={title} onDismiss={onClose} style={long && styles.tall}>
      <View style={[layout.row, styles.top]}>
        <Text role="heading" aria-level={2} variant="titleLarge" style={[layout.fill, layout.bold]}>
          {title}
        </Text>
        <GlyphButton icon={faXmark} label={t('common.close')} onPress={onClose} />
      </View>
      {long ? (
        <>
          <View style={styles.padded}>
            <SearchBox label={t('common.search')} value={typed} onChangeText={setTyped} />
          </View>
          <FlashList
            key={typed}
            data={shown}
            extraData={value}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => row(item)}
            ListEmptyComponent={NoMatches}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.padded}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.padded}>
          {shown.map((option) => (
            <View key={String(option.value)}>{row(option)}</View>
          ))}
          {shown.length === 0 && <Caption>{t('common.nothingToChoose')}</Caption>}
        </ScrollView>
      )}
      {multiple && (
        <View style={[layout.row, styles.padded]}>
          <Caption style={layout.fill}>{t('common.chosen', { count: value.length })}</Caption>
          <ActionButton label={t('common.done')} onPress={onClose} />
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tall: { flex: 1, maxHeight: 720 },
  top: { padding: space.sm, paddingLeft: space.lg + space.xs },
  padded: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
