import { SIDES } from '@rates/contract';
import { memo } from 'react';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sortChosen } from '../../store/uiPrefsSlice';
import TextTabs from '../common/TextTabs';

const SORTS = SIDES.flatMap(sortKey =>
  (['desc', 'asc'] as const).map(sortDir => ({
    value: { sortKey, sortDir },
    label: t(`rates.sort.${sortKey}.${sortDir}`),
  })),
);

function SortTabs() {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => state.uiPrefs);
  const chosen = SORTS.find(
    ({ value }) =>
      value.sortKey === sort.sortKey && value.sortDir === sort.sortDir,
  );
  return (
    <TextTabs
      label={t('rates.sort.label')}
      options={SORTS}
      value={chosen?.value ?? sort}
      onChange={order => dispatch(sortChosen(order))}
    />
  );
}

export default memo(SortTabs);
