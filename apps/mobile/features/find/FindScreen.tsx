import { useEffect, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';
import { Deferred } from '../../components/ui/Deferred';
import { getDevice } from '../../device/device';
import { usePalette } from '../../lib/theme';
import { useNow } from '../../lib/use-now';
import { hasOpenAtPassed } from './filters';
import { selectArea, updateFilters, useFindStore } from './find-store';
import { FindHeader } from './FindHeader';
import { useDeviceLocation } from './location';
import { ResultMap } from './map/ResultMap';
import { useFindResults, type FindResults } from './queries';
import { ResultList } from './ResultList';
import { SearchPanel } from './search/SearchPanel';
import { useSearchEditor } from './search/use-search-editor';

/** Errors, choices between areas and matches outside the radius can only be shown as a list. */
function canShowOnMap({ data, error }: FindResults): boolean {
  if (!getDevice().FacilityMap) return false;
  return data ? data.matchedAreas.length === 0 && data.fartherItems.length === 0 : !error;
}

/** Moves the search to the area that its text names, when there is no other reading of the text. */
function useMatchedArea({ data }: FindResults): void {
  const isUnambiguous =
    data?.matchedAreas.length === 1 && data.items.length === 0 && !data.matchedSpecialty;
  const area = isUnambiguous ? data.matchedAreas[0] : undefined;
  useEffect(() => {
    if (area) selectArea(area);
  }, [area]);
}

/** Turns a chosen time into Open now once it arrives, so that no row describes the past. */
function useOpenAtExpiry({ search }: FindResults): void {
  const hasPassed = hasOpenAtPassed(search.filters, useNow());
  useEffect(() => {
    if (hasPassed) updateFilters({ openNow: true });
  }, [hasPassed]);
}

export function FindScreen() {
  const results = useFindResults();
  const editor = useSearchEditor();
  const inputRef = useRef<TextInput>(null);
  const view = useFindStore((state) => state.view);
  const isMapAvailable = canShowOnMap(results);
  const ResultView = view === 'map' && isMapAvailable ? ResultMap : ResultList;
  useDeviceLocation();
  useMatchedArea(results);
  useOpenAtExpiry(results);

  const enterArea = () => {
    editor.openForArea();
    inputRef.current?.focus();
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: usePalette().page }]}
    >
      <FindHeader
        filters={results.search.filters}
        editor={editor}
        inputRef={inputRef}
        isMapAvailable={isMapAvailable}
      />
      <Deferred>
        {editor.isOpen ? (
          <SearchPanel editor={editor} />
        ) : (
          <ResultView results={results} onEnterArea={enterArea} />
        )}
      </Deferred>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
