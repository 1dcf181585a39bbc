import Caption from '../../../../components/atoms/Caption';
import Cluster from '../../../../components/atoms/Cluster';
import ListHeading from '../../../../components/atoms/ListHeading';
import Loaded from '../../../../components/molecules/Loaded';
import { useSite } from '../../../../hooks/useSetupLists';
import VisitHistory from '../history/VisitHistory';
import PeriodChip from '../shared/PeriodChip';

export default function PortalSiteScreen({ navigation, route }) {
  const { id, from, to } = route.params;
  return (
    <Loaded query={useSite(id)}>
      {({ name, address }) => (
        <VisitHistory
          filters={{ siteId: id, from, to }}
          onClear={from && (() => navigation.replaceParams({ id }))}
          header={
            <>
              <ListHeading>{name}</ListHeading>
              <Caption>{address}</Caption>
              <Cluster>
                <PeriodChip optional period={{ from, to }} onChange={navigation.setParams} />
              </Cluster>
            </>
          }
        />
      )}
    </Loaded>
  );
}
