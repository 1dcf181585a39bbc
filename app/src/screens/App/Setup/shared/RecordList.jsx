import { useTranslation } from 'react-i18next';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import ActionButton from '../../../../components/atoms/ActionButton';
import EmptyState from '../../../../components/molecules/EmptyState';
import NoMatches from '../../../../components/molecules/NoMatches';
import SearchBox from '../../../../components/molecules/SearchBox';
import CardList from '../../../../components/organisms/CardList';
import { useSearch } from '../../../../hooks/setup/useSearch';

const nameOf = ({ name }) => name;

/** A searchable list with its empty state and add button. `kind` names its words under `setup`. */
export default function RecordList({ kind, icon, query, textOf = nameOf, onAdd, moreActions, ...list }) {
  const { t } = useTranslation();
  const { found, box } = useSearch(query.data, textOf);
  const hasAny = query.data?.length > 0;
  const addLabel = onAdd && t(`setup.${kind}.add`);
  return (
    <CardList
      {...list}
      query={query}
      items={found}
      header={hasAny && <SearchBox label={t(`setup.${kind}.search`)} {...box} />}
      empty={
        hasAny ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={icon}
            title={t(`setup.${kind}.emptyTitle`)}
            message={t(`setup.${kind}.emptyMessage`)}
            actionLabel={addLabel}
            onAction={onAdd}
          />
        )
      }
      footer={
        hasAny &&
        onAdd && (
          <>
            {moreActions}
            <ActionButton icon={faPlus} label={addLabel} onPress={onAdd} />
          </>
        )
      }
    />
  );
}
