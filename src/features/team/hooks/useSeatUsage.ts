import { useListInvitesQuery } from '@core/api';
import { useIsOwner, useMembers, useWorkspace } from '@core/session/sessionHooks';

export function useSeatUsage() {
  const { planSeats } = useWorkspace();
  const activeMembers = useMembers().filter(member => member.active);
  const invites = useListInvitesQuery(undefined, { skip: !useIsOwner() }).data?.items ?? [];
  const usedSeats = activeMembers.length + invites.filter(invite => !invite.isExpired).length;
  return { activeMembers, invites, usedSeats, planSeats };
}
