import { useState } from 'react';

/** Only `selectableIds` count as selected, so a bulk action never includes a row that is not shown. */
export function useRowSelection(selectableIds: string[]) {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectedIds = selectableIds.filter((id) => checkedIds.includes(id));
  return {
    selectedIds,
    isAllSelected: selectedIds.length > 0 && selectedIds.length === selectableIds.length,
    setAllSelected: (isSelected: boolean) => setCheckedIds(isSelected ? selectableIds : []),
    setSelected: (id: string, isSelected: boolean) =>
      setCheckedIds(
        isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id),
      ),
  };
}

export type RowSelection = ReturnType<typeof useRowSelection>;
