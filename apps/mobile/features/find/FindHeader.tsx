import { FACILITY_KINDS } from '@salpim/domain/facility';
import { router } from 'expo-router';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { Deferred } from '../../components/ui/Deferred';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Layout';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { dialPhone } from '../../lib/links';
import { SPACING } from '../../lib/tokens';
import { FilterBar } from './FilterBar';
import type { FindFilters } from './filters';
import { updateFilters } from './find-store';
import type { SearchEditor } from './search/use-search-editor';
import { ViewToggle } from './ViewToggle';

const EMERGENCY_NUMBER = '119';

interface FindHeaderProps {
  filters: FindFilters;
  editor: SearchEditor;
  inputRef: Ref<TextInput>;
  isMapAvailable: boolean;
}

export function FindHeader({ filters, editor, inputRef, isMapAvailable }: FindHeaderProps) {
  const { t } = useTranslation(['find', 'facilities', 'common']);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;
  return (
    <Column gap="xs" style={[styles.header, { paddingTop }]}>
      <Row gap="xs" style={styles.kindRow}>
        <Column grow>
          <SegmentedControl
            options={FACILITY_KINDS.map((value) => ({
              value,
              label: t(`facilities:kind.${value}`),
            }))}
            value={filters.kind}
            onChange={(kind) => {
              if (editor.isOpen) editor.submit();
              updateFilters({ kind });
            }}
          />
        </Column>
        <IconButton
          icon="business-outline"
          label={t('facilities:directory.title')}
          onPress={() => router.push('/hospitals')}
        />
        <IconButton
          icon="bookmark-outline"
          label={t('facilities:saved.title')}
          onPress={() => router.push('/saved')}
        />
      </Row>
      <Row>
        <Column grow>
          <SearchField
            ref={inputRef}
            label={t(editor.purpose)}
            value={editor.text}
            onChangeText={editor.changeText}
            onFocus={editor.open}
            onSubmitEditing={editor.submit}
          />
        </Column>
        {editor.isOpen ? (
          <Button isCompact variant="plain" label={t('common:cancel')} onPress={editor.close} />
        ) : (
          isMapAvailable && <ViewToggle />
        )}
      </Row>
      <Deferred>{!editor.isOpen && <FilterBar />}</Deferred>
      {filters.emergency && (
        <Button
          isCompact
          variant="danger"
          icon="call"
          label={t('emergency.call')}
          onPress={() => dialPhone(EMERGENCY_NUMBER)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  kindRow: { marginBottom: SPACING.xs },
});
