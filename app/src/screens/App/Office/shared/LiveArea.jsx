import { View } from 'react-native';
import { addDaysToDate } from '@proof/domain/time/localTime';
import { useLiveVisits } from '../../../../hooks/office/useLiveVisits';
import { useToday } from '../../../../hooks/office/useToday';
import { layout } from '../../../../styles/layout';

/** Keeps the visits inside it up to date. Unless `filters` say otherwise, it watches those of around today. */
export default function LiveArea({ filters, children }) {
  const today = useToday();
  const aroundToday = { from: addDaysToDate(today, -1), to: addDaysToDate(today, 1), open: true };
  const noteActivity = useLiveVisits(filters ?? aroundToday);
  return (
    <View style={layout.fill} onTouchStart={noteActivity} onPointerMove={noteActivity} onFocus={noteActivity}>
      {children}
    </View>
  );
}
