import type { Client, Options as Options2, TDataShape } from './client';
import type {
  ChangeHizbPlanData,
  ChangeHizbPlanErrors,
  ChangeHizbPlanResponses,
  ClaimPartData,
  ClaimPartErrors,
  ClaimPartResponses,
  ClaimPartsData,
  ClaimPartsErrors,
  ClaimPartsResponses,
  CreateGroupData,
  CreateGroupErrors,
  CreateGroupResponses,
  CreateLiveSessionData,
  CreateLiveSessionErrors,
  CreateLiveSessionResponses,
  CreateMembershipData,
  CreateMembershipErrors,
  CreateMembershipResponses,
  CreatePlanData,
  CreatePlanErrors,
  CreatePlanResponses,
  CreateReportData,
  CreateReportErrors,
  CreateReportResponses,
  CreateRoundData,
  CreateRoundErrors,
  CreateRoundResponses,
  CreateTokenData,
  CreateTokenErrors,
  CreateTokenResponses,
  CreateUserData,
  CreateUserErrors,
  CreateUserResponses,
  DeleteCounterData,
  DeleteCounterErrors,
  DeleteCounterResponses,
  DeleteCurrentUserData,
  DeleteCurrentUserErrors,
  DeleteCurrentUserResponses,
  DeleteMembershipData,
  DeleteMembershipErrors,
  DeleteMembershipResponses,
  DeletePlanData,
  DeletePlanErrors,
  DeletePlanResponses,
  DiscoverGroupsData,
  DiscoverGroupsErrors,
  DiscoverGroupsResponses,
  ExportCurrentUserData,
  ExportCurrentUserErrors,
  ExportCurrentUserResponses,
  GetBoardData,
  GetBoardErrors,
  GetBoardResponses,
  GetCodePreviewData,
  GetCodePreviewErrors,
  GetCodePreviewResponses,
  GetCurrentUserData,
  GetCurrentUserErrors,
  GetCurrentUserResponses,
  GetGroupPreviewData,
  GetGroupPreviewErrors,
  GetGroupPreviewResponses,
  GetHealthData,
  GetHealthErrors,
  GetHealthResponses,
  ListCompletedRoundsData,
  ListCompletedRoundsErrors,
  ListCompletedRoundsResponses,
  ListCountersData,
  ListCountersErrors,
  ListCountersResponses,
  ListGroupsData,
  ListGroupsErrors,
  ListGroupsResponses,
  ListHizbProgressData,
  ListHizbProgressErrors,
  ListHizbProgressResponses,
  ListPlansData,
  ListPlansErrors,
  ListPlansResponses,
  ListPositionsData,
  ListPositionsErrors,
  ListPositionsResponses,
  MarkHizbDayData,
  MarkHizbDayErrors,
  MarkHizbDayResponses,
  MarkPartReadData,
  MarkPartReadErrors,
  MarkPartReadResponses,
  MarkPlanSegmentData,
  MarkPlanSegmentErrors,
  MarkPlanSegmentResponses,
  RedistributeRoundData,
  RedistributeRoundErrors,
  RedistributeRoundResponses,
  ReleasePartData,
  ReleasePartErrors,
  ReleasePartResponses,
  ReplaceInviteCodeData,
  ReplaceInviteCodeErrors,
  ReplaceInviteCodeResponses,
  SaveCounterData,
  SaveCounterErrors,
  SaveCounterResponses,
  SavePositionData,
  SavePositionErrors,
  SavePositionResponses,
  UndoPartReadData,
  UndoPartReadErrors,
  UndoPartReadResponses,
  UpdateCurrentUserData,
  UpdateCurrentUserErrors,
  UpdateCurrentUserResponses,
  UpdateGroupData,
  UpdateGroupErrors,
  UpdateGroupResponses,
} from './types.gen';
export type Options<
  TData extends TDataShape = TDataShape,
  ThrowOnError extends boolean = boolean,
  TResponse = unknown,
> = Options2<TData, ThrowOnError, TResponse> & {
  /**
   * You can provide a client instance returned by `createClient()` instead of
   * individual options. This might be also useful if you want to implement a
   * custom client.
   */
  client?: Client;
  /**
   * You can pass arbitrary values through the `meta` object. This can be
   * used to access values that aren't defined as part of the SDK function.
   */
  meta?: Record<string, unknown>;
};
/**
 * Get Board
 */
export declare const getBoard: <ThrowOnError extends boolean = false>(
  options: Options<GetBoardData, ThrowOnError>,
) => import('./client').RequestResult<GetBoardResponses, GetBoardErrors, ThrowOnError>;
/**
 * List Completed Rounds
 *
 * The group's completed rounds, newest first, for members only.
 */
export declare const listCompletedRounds: <ThrowOnError extends boolean = false>(
  options: Options<ListCompletedRoundsData, ThrowOnError>,
) => import('./client').RequestResult<
  ListCompletedRoundsResponses,
  ListCompletedRoundsErrors,
  ThrowOnError
>;
/**
 * Create Round
 *
 * Starts the round after `currentRoundId`. A repeat creates nothing.
 */
export declare const createRound: <ThrowOnError extends boolean = false>(
  options: Options<CreateRoundData, ThrowOnError>,
) => import('./client').RequestResult<CreateRoundResponses, CreateRoundErrors, ThrowOnError>;
/**
 * Redistribute Round
 */
export declare const redistributeRound: <ThrowOnError extends boolean = false>(
  options: Options<RedistributeRoundData, ThrowOnError>,
) => import('./client').RequestResult<
  RedistributeRoundResponses,
  RedistributeRoundErrors,
  ThrowOnError
>;
/**
 * Claim Parts
 *
 * Claims all of `parts` or none.
 */
export declare const claimParts: <ThrowOnError extends boolean = false>(
  options: Options<ClaimPartsData, ThrowOnError>,
) => import('./client').RequestResult<ClaimPartsResponses, ClaimPartsErrors, ThrowOnError>;
/**
 * Claim Part
 */
export declare const claimPart: <ThrowOnError extends boolean = false>(
  options: Options<ClaimPartData, ThrowOnError>,
) => import('./client').RequestResult<ClaimPartResponses, ClaimPartErrors, ThrowOnError>;
/**
 * Release Part
 *
 * The owner or the admin returns a claimed part to the pool.
 */
export declare const releasePart: <ThrowOnError extends boolean = false>(
  options: Options<ReleasePartData, ThrowOnError>,
) => import('./client').RequestResult<ReleasePartResponses, ReleasePartErrors, ThrowOnError>;
/**
 * Mark Part Read
 *
 * Marks the caller's claimed part, or any open part, as read. Idempotent.
 */
export declare const markPartRead: <ThrowOnError extends boolean = false>(
  options: Options<MarkPartReadData, ThrowOnError>,
) => import('./client').RequestResult<MarkPartReadResponses, MarkPartReadErrors, ThrowOnError>;
/**
 * Undo Part Read
 *
 * Returns the caller's read part to claimed. Idempotent.
 */
export declare const undoPartRead: <ThrowOnError extends boolean = false>(
  options: Options<UndoPartReadData, ThrowOnError>,
) => import('./client').RequestResult<UndoPartReadResponses, UndoPartReadErrors, ThrowOnError>;
/**
 * List Groups
 */
export declare const listGroups: <ThrowOnError extends boolean = false>(
  options?: Options<ListGroupsData, ThrowOnError>,
) => import('./client').RequestResult<ListGroupsResponses, ListGroupsErrors, ThrowOnError>;
/**
 * Create Group
 */
export declare const createGroup: <ThrowOnError extends boolean = false>(
  options: Options<CreateGroupData, ThrowOnError>,
) => import('./client').RequestResult<CreateGroupResponses, CreateGroupErrors, ThrowOnError>;
/**
 * Update Group
 */
export declare const updateGroup: <ThrowOnError extends boolean = false>(
  options: Options<UpdateGroupData, ThrowOnError>,
) => import('./client').RequestResult<UpdateGroupResponses, UpdateGroupErrors, ThrowOnError>;
/**
 * Replace Invite Code
 */
export declare const replaceInviteCode: <ThrowOnError extends boolean = false>(
  options: Options<ReplaceInviteCodeData, ThrowOnError>,
) => import('./client').RequestResult<
  ReplaceInviteCodeResponses,
  ReplaceInviteCodeErrors,
  ThrowOnError
>;
/**
 * Get Group Preview
 *
 * A public group, or one that the caller has joined.
 */
export declare const getGroupPreview: <ThrowOnError extends boolean = false>(
  options: Options<GetGroupPreviewData, ThrowOnError>,
) => import('./client').RequestResult<
  GetGroupPreviewResponses,
  GetGroupPreviewErrors,
  ThrowOnError
>;
/**
 * Create Membership
 *
 * Joins by `inviteCode`, or by the `groupId` of a public group. A repeat changes nothing.
 */
export declare const createMembership: <ThrowOnError extends boolean = false>(
  options: Options<CreateMembershipData, ThrowOnError>,
) => import('./client').RequestResult<
  CreateMembershipResponses,
  CreateMembershipErrors,
  ThrowOnError
>;
/**
 * Delete Membership
 *
 * Leaves the group when `userId` is the caller; otherwise the admin removes that member.
 */
export declare const deleteMembership: <ThrowOnError extends boolean = false>(
  options: Options<DeleteMembershipData, ThrowOnError>,
) => import('./client').RequestResult<
  DeleteMembershipResponses,
  DeleteMembershipErrors,
  ThrowOnError
>;
/**
 * Create User
 */
export declare const createUser: <ThrowOnError extends boolean = false>(
  options: Options<CreateUserData, ThrowOnError>,
) => import('./client').RequestResult<CreateUserResponses, CreateUserErrors, ThrowOnError>;
/**
 * Create Token
 */
export declare const createToken: <ThrowOnError extends boolean = false>(
  options: Options<CreateTokenData, ThrowOnError>,
) => import('./client').RequestResult<CreateTokenResponses, CreateTokenErrors, ThrowOnError>;
/**
 * Delete Current User
 */
export declare const deleteCurrentUser: <ThrowOnError extends boolean = false>(
  options?: Options<DeleteCurrentUserData, ThrowOnError>,
) => import('./client').RequestResult<
  DeleteCurrentUserResponses,
  DeleteCurrentUserErrors,
  ThrowOnError
>;
/**
 * Get Current User
 */
export declare const getCurrentUser: <ThrowOnError extends boolean = false>(
  options?: Options<GetCurrentUserData, ThrowOnError>,
) => import('./client').RequestResult<GetCurrentUserResponses, GetCurrentUserErrors, ThrowOnError>;
/**
 * Update Current User
 */
export declare const updateCurrentUser: <ThrowOnError extends boolean = false>(
  options: Options<UpdateCurrentUserData, ThrowOnError>,
) => import('./client').RequestResult<
  UpdateCurrentUserResponses,
  UpdateCurrentUserErrors,
  ThrowOnError
>;
/**
 * Get Code Preview
 */
export declare const getCodePreview: <ThrowOnError extends boolean = false>(
  options: Options<GetCodePreviewData, ThrowOnError>,
) => import('./client').RequestResult<GetCodePreviewResponses, GetCodePreviewErrors, ThrowOnError>;
/**
 * List Plans
 */
export declare const listPlans: <ThrowOnError extends boolean = false>(
  options?: Options<ListPlansData, ThrowOnError>,
) => import('./client').RequestResult<ListPlansResponses, ListPlansErrors, ThrowOnError>;
/**
 * Create Plan
 *
 * A repeat with the same `id` changes nothing.
 */
export declare const createPlan: <ThrowOnError extends boolean = false>(
  options: Options<CreatePlanData, ThrowOnError>,
) => import('./client').RequestResult<CreatePlanResponses, CreatePlanErrors, ThrowOnError>;
/**
 * Mark Plan Segment
 */
export declare const markPlanSegment: <ThrowOnError extends boolean = false>(
  options: Options<MarkPlanSegmentData, ThrowOnError>,
) => import('./client').RequestResult<
  MarkPlanSegmentResponses,
  MarkPlanSegmentErrors,
  ThrowOnError
>;
/**
 * Delete Plan
 *
 * Succeeds also when the caller has no such plan.
 */
export declare const deletePlan: <ThrowOnError extends boolean = false>(
  options: Options<DeletePlanData, ThrowOnError>,
) => import('./client').RequestResult<DeletePlanResponses, DeletePlanErrors, ThrowOnError>;
/**
 * List Hizb Progress
 *
 * The caller's plan and marks in each of their Hizb groups.
 */
export declare const listHizbProgress: <ThrowOnError extends boolean = false>(
  options?: Options<ListHizbProgressData, ThrowOnError>,
) => import('./client').RequestResult<
  ListHizbProgressResponses,
  ListHizbProgressErrors,
  ThrowOnError
>;
/**
 * Mark Hizb Day
 */
export declare const markHizbDay: <ThrowOnError extends boolean = false>(
  options: Options<MarkHizbDayData, ThrowOnError>,
) => import('./client').RequestResult<MarkHizbDayResponses, MarkHizbDayErrors, ThrowOnError>;
/**
 * Change Hizb Plan
 *
 * Stores the previous plan's missed days, and drops its marks from the new start date on.
 */
export declare const changeHizbPlan: <ThrowOnError extends boolean = false>(
  options: Options<ChangeHizbPlanData, ThrowOnError>,
) => import('./client').RequestResult<ChangeHizbPlanResponses, ChangeHizbPlanErrors, ThrowOnError>;
/**
 * List Positions
 *
 * The caller's position in each book, newest first.
 */
export declare const listPositions: <ThrowOnError extends boolean = false>(
  options?: Options<ListPositionsData, ThrowOnError>,
) => import('./client').RequestResult<ListPositionsResponses, ListPositionsErrors, ThrowOnError>;
/**
 * Save Position
 *
 * The newest `updatedAt` wins, and one in the future counts as now.
 */
export declare const savePosition: <ThrowOnError extends boolean = false>(
  options: Options<SavePositionData, ThrowOnError>,
) => import('./client').RequestResult<SavePositionResponses, SavePositionErrors, ThrowOnError>;
/**
 * List Counters
 */
export declare const listCounters: <ThrowOnError extends boolean = false>(
  options?: Options<ListCountersData, ThrowOnError>,
) => import('./client').RequestResult<ListCountersResponses, ListCountersErrors, ThrowOnError>;
/**
 * Delete Counter
 *
 * Also succeeds when the counter does not exist.
 */
export declare const deleteCounter: <ThrowOnError extends boolean = false>(
  options: Options<DeleteCounterData, ThrowOnError>,
) => import('./client').RequestResult<DeleteCounterResponses, DeleteCounterErrors, ThrowOnError>;
/**
 * Save Counter
 *
 * `count` is absolute, and the last write wins.
 */
export declare const saveCounter: <ThrowOnError extends boolean = false>(
  options: Options<SaveCounterData, ThrowOnError>,
) => import('./client').RequestResult<SaveCounterResponses, SaveCounterErrors, ThrowOnError>;
/**
 * Create Live Session
 *
 * Starts a session and ends the caller's previous one. The host then joins over the socket.
 */
export declare const createLiveSession: <ThrowOnError extends boolean = false>(
  options: Options<CreateLiveSessionData, ThrowOnError>,
) => import('./client').RequestResult<
  CreateLiveSessionResponses,
  CreateLiveSessionErrors,
  ThrowOnError
>;
/**
 * Discover Groups
 *
 * Public groups, those with open parts first. An empty parameter is the same as none.
 */
export declare const discoverGroups: <ThrowOnError extends boolean = false>(
  options?: Options<DiscoverGroupsData, ThrowOnError>,
) => import('./client').RequestResult<DiscoverGroupsResponses, DiscoverGroupsErrors, ThrowOnError>;
/**
 * Create Report
 *
 * Reports a public or joined group, or a fellow member, to the operator by mail.
 */
export declare const createReport: <ThrowOnError extends boolean = false>(
  options: Options<CreateReportData, ThrowOnError>,
) => import('./client').RequestResult<CreateReportResponses, CreateReportErrors, ThrowOnError>;
/**
 * Export Current User
 *
 * All of the caller's server records.
 */
export declare const exportCurrentUser: <ThrowOnError extends boolean = false>(
  options?: Options<ExportCurrentUserData, ThrowOnError>,
) => import('./client').RequestResult<
  ExportCurrentUserResponses,
  ExportCurrentUserErrors,
  ThrowOnError
>;
/**
 * Get Health
 *
 * Answers 503 while PostgreSQL is unreachable.
 */
export declare const getHealth: <ThrowOnError extends boolean = false>(
  options?: Options<GetHealthData, ThrowOnError>,
) => import('./client').RequestResult<GetHealthResponses, GetHealthErrors, ThrowOnError>;
