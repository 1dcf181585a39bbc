import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import Tag from '../../../../components/atoms/Tag';
import RowCard from '../../../../components/molecules/RowCard';
import { tones } from '../../../../core/theme';
import { isLimited, mayChange } from '../../../../data/roles';
import { useSession } from '../../../../hooks/useSession';

export default function MemberCard({ member, detail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const { id, name, email, role, active, managesTeamIds, siteIds } = member;
  const tone = active ? tones.primary : tones.neutral;
  const editable = !isLimited(user) && mayChange(user, member);
  return (
    <RowCard
      title={name}
      lines={[
        email,
        detail,
        managesTeamIds && t('setup.crew.teamLimit', { count: managesTeamIds.length }),
        siteIds && t('setup.crew.siteLimit', { count: siteIds.length }),
      ]}
      tone={tone}
      badge={<Tag label={t(active ? `common.roles.${role}` : 'setup.crew.deactivated')} tone={tone} />}
      onPress={editable ? () => navigation.navigate('MemberEditor', { id }) : undefined}
    />
  );
}
