import { useLayoutEffect } from 'react';
import Caption from '../../../../components/atoms/Caption';
import Cluster from '../../../../components/atoms/Cluster';
import Loaded from '../../../../components/molecules/Loaded';
import { useSite } from '../../../../hooks/useSetupLists';
import VisitHistory from '../history/VisitHistory';
import PeriodChip from '../shared/PeriodChip';

export default function PortalSiteScreen({ navigation, route }) {
  const { id, from, to } = route.params;
  const site = useSite(id);
  const title = site.data?.name;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <Loaded query={site}>
      {({ address }) => (
        <VisitHistory
          filters={{ siteId: id, from, to }}
          onClear={from && (() => navigation.replaceParams({ id }))}
          header={
            <>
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
