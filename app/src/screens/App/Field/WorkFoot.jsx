import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import WorkTabBar from '../../../components/organisms/WorkTabBar';
import CheckOutBar from './CheckOutBar';
import { VisitContext } from './VisitContext';

export default function WorkFoot({ state, navigation }) {
  const { t } = useTranslation();
  const visit = use(VisitContext);
  const { checklist, photos } = visit;
  const done = checklist.filter((item) => item.done).length;
  const tabs = {
    Photos: { icon: faCamera, label: t('field.photos'), count: String(photos.length) },
    Checklist: { icon: faListCheck, label: t('field.checklist.title'), count: `${done}/${checklist.length}` },
  };

  return (
    <WorkTabBar tabs={tabs} current={state.routes[state.index].name} onChange={navigation.navigate}>
      <CheckOutBar visit={visit} />
    </WorkTabBar>
  );
}
