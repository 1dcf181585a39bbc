import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faUserClock } from '@fortawesome/free-solid-svg-icons/faUserClock';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../../components/atoms/ActionButton';
import EmptyState from '../../../components/molecules/EmptyState';
import Notice from '../../../components/molecules/Notice';
import CardList from '../../../components/organisms/CardList';
import OutboxCard from '../../../components/organisms/OutboxCard';
import { outboxStatus } from '../../../helpers/outboxStatus';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOutbox } from '../../../hooks/useOutbox';
import { useOutboxGroups } from '../../../hooks/useOutboxGroups';
import { useToast } from '../../../hooks/useToast';

export default function OutboxScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const summary = useOutbox();
  const { groups, retry, discard } = useOutboxGroups();
  const { unsentCount, pendingCount, online, heldAt, sendNow, dismissHeld } = summary;

  async function askToDiscard({ what, ids }, site = t('outbox.unknownSite')) {
    const message = t('outbox.discardMessage', { what, site });
    const agreed = await confirm({
      title: t('outbox.discardTitle'),
      message,
      confirmLabel: t('outbox.discard'),
      danger: true,
    });
    if (agreed) await discard(ids).catch(showError);
  }

  const notices = [
    (unsentCount > 0 || !online) && <Notice key="status" {...outboxStatus(summary)} />,
    heldAt.length > 0 && (
      <Notice
        key="held"
        icon={faUserClock}
        title={t('outbox.heldTitle')}
        message={t('outbox.held', { sites: heldAt.join(', ') })}
      >
        <ActionButton kind="plain" label={t('outbox.heldRead')} onPress={() => dismissHeld().catch(showError)} />
      </Notice>
    ),
  ].filter(Boolean);

  return (
    <CardList
      query={{ data: unsentCount ? groups : [], refresh: sendNow }}
      header={notices.length > 0 && notices}
      empty={
        unsentCount === 0 && (
          <EmptyState icon={faCircleCheck} title={t('outbox.allSent')} message={t('outbox.allSentHint')} />
        )
      }
      footer={pendingCount > 0 && <ActionButton label={t('outbox.sendNow')} icon={faPaperPlane} onPress={sendNow} />}
      renderItem={(group) => (
        <OutboxCard
          group={group}
          onRetry={({ ids }) => retry(ids).catch(showError)}
          onDiscard={(row) => askToDiscard(row, group.siteName)}
        />
      )}
    />
  );
}
