import { useListInvitesQuery } from '@core/api';
import { useActiveMembers, useIsOwner, useWorkspace } from '@core/session/sessionHooks';

export function useSeatUsage() {
  const { planSeats } = useWorkspace();
  const activeMembers = useActiveMembers();
  const invites = useListInvitesQuery(undefined, { skip: !useIsOwner() }).data?.items ?? [];
  const usedSeats = activeMembers.length + invites.filter(invite => !invite.isExpired).length;
  return { activeMembers, invites, usedSeats, planSeats };
}
