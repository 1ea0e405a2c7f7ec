import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Membership } from '@tallystar/domain';
import * as z from 'zod/mini';
import { membershipLost } from '../session/sessionSlice';

export const seenEarningsSchema = z.object({
  totalsByGroupId: z.record(
    z.string(),
    z.object({ earnedStars: z.number(), ledgerEntryCount: z.number() }),
  ),
});

const initialState: z.infer<typeof seenEarningsSchema> = { totalsByGroupId: {} };

/** Each membership's totals when the user last saw Today, which celebrates any increase. */
export const seenEarningsSlice = createSlice({
  name: 'seenEarnings',
  initialState,
  reducers: {
    membershipsLoaded({ totalsByGroupId }, { payload: memberships }: PayloadAction<Membership[]>) {
      for (const { groupId, earnedStars, ledgerEntryCount } of memberships) {
        totalsByGroupId[groupId] ??= { earnedStars, ledgerEntryCount };
      }
    },
    earningsSeen({ totalsByGroupId }, { payload: memberships }: PayloadAction<Membership[]>) {
      for (const { groupId, earnedStars, ledgerEntryCount } of memberships) {
        // After a restart, the cached membership can be older than the stored totals.
        if (ledgerEntryCount > (totalsByGroupId[groupId]?.ledgerEntryCount ?? -1)) {
          totalsByGroupId[groupId] = { earnedStars, ledgerEntryCount };
        }
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(membershipLost, (state, { payload: groupId }) => {
      state.totalsByGroupId = Object.fromEntries(
        Object.entries(state.totalsByGroupId).filter(([id]) => id !== groupId),
      );
    });
  },
  selectors: {
    selectSeenTotals: state => state.totalsByGroupId,
  },
});

export const { membershipsLoaded, earningsSeen } = seenEarningsSlice.actions;
export const { selectSeenTotals } = seenEarningsSlice.selectors;
