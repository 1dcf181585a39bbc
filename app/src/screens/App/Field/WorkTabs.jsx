import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { View } from 'react-native';
import { layout } from '../../../styles/layout';
import PhotosTab from '../Photos/PhotosTab';
import CheckedInBar from './CheckedInBar';
import ChecklistTab from './ChecklistTab';
import { VisitContext } from './VisitContext';
import WorkFoot from './WorkFoot';

const Tabs = createBottomTabNavigator();
const tabBar = (props) => <WorkFoot {...props} />;

export default function WorkTabs({ visit, attendance }) {
  const {
    id,
    site: { name: title },
  } = visit;
  const tabs = useMemo(
    () => (
      <Tabs.Navigator tabBar={tabBar} backBehavior="none" screenOptions={{ headerShown: false, title }}>
        <Tabs.Screen name="Photos">{() => <PhotosTab visitId={id} />}</Tabs.Screen>
        <Tabs.Screen name="Checklist" component={ChecklistTab} />
      </Tabs.Navigator>
    ),
    [id, title],
  );

  return (
    <View style={layout.page}>
      <CheckedInBar visit={visit} checkIn={attendance.checkIn} />
      <VisitContext value={visit}>{tabs}</VisitContext>
    </View>
  );
}
