/**
 * A stand-in for the server's Qur'an and Cevşen rounds, without PostgreSQL or sockets.
 * contract.test.mjs runs the same requests against it and the real server.
 */
import { randomUUID } from 'node:crypto';
import http from 'node:http';

import express from 'express';
import * as z from 'zod';

import { ApiError, requireCondition } from './errors.mjs';
import * as groups from './groups.mjs';
import { PART_ACTIONS } from './partActions.mjs';

const userSchema = z.object({
  id: z.uuid(),
  recoveryCode: z.string().length(20),
  displayName: z.string().trim().nullish(),
  language: z.enum(['tr', 'en', 'nl']),
});
const groupSchema = z
  .object({
    name: z.string().trim().min(3).max(40),
    book: z.enum(['cevsen', 'quran']),
    mode: z.enum(['equal', 'turn', 'open']),
    isPublic: z.boolean(),
    expectedMembers: z.int().min(1).max(100).nullish(),
  })
  .refine(({ book, mode }) => book === 'cevsen' || mode === 'open', 'mode must be open')
  .refine((group) => group.mode !== 'equal' || group.expectedMembers, 'expectedMembers is missing');
const versionSchema = z.object({ version: z.int() });
const markSchema = versionSchema.extend({
  viaPrint: z.boolean(),
  readAt: z.iso.datetime({ offset: true }),
});

function createUserRouter() {
  const router = express.Router();
  const usersByRecoveryCode = new Map();
  const usersByAuthorization = new Map();

  function issueToken(user) {
    const token = randomUUID();
    usersByAuthorization.set(`Bearer ${token}`, user);
    return { token, user };
  }

  router.post('/users', (request, response) => {
    const { id, recoveryCode, displayName, language } = userSchema.parse(request.body);
    const storedUser = [...usersByRecoveryCode.values()].find((user) => user.id === id);
    const isSameIdentity = storedUser === usersByRecoveryCode.get(recoveryCode);
    requireCondition(isSameIdentity, 'identity_conflict', 'id or recoveryCode is in use.');
    const createdAt = new Date().toISOString();
    const user = storedUser ?? { id, displayName: displayName ?? '', language, createdAt };
    usersByRecoveryCode.set(recoveryCode, user);
    response.status(201).json(issueToken(user));
  });

  router.post('/tokens', (request, response) => {
    const user = usersByRecoveryCode.get(request.body?.recoveryCode);
    requireCondition(user, 'recovery_code_not_found', 'No user has this recoveryCode.');
    response.json(issueToken(user));
  });

  router.use((request, response, next) => {
    request.user = usersByAuthorization.get(request.get('Authorization'));
    requireCondition(request.user, 'invalid_token', 'The bearer token is missing or unknown.');
    next();
  });

  router.get('/users/me', (request, response) => response.json(request.user));
  return router;
}

function createGroupRouter() {
  const router = express.Router();
  const records = [];
  const listJoinedRecords = (user) => records.filter((record) => groups.isMember(record, user));

  function getJoinedRecord({ user, params }) {
    const record = listJoinedRecords(user).find(({ group }) => group.id === params.groupId);
    requireCondition(record, 'group_not_found', 'The caller is not a member of this group.');
    return record;
  }

  function getJoinedPart({ user, params }) {
    for (const { group, rounds } of listJoinedRecords(user)) {
      for (const roundRecord of rounds) {
        const part = roundRecord.parts.find(({ id }) => id === params.partId);
        if (part) return { group, roundRecord, part };
      }
    }
    throw new ApiError('part_not_found', "The caller is not a member of this part's group.");
  }

  router.post('/groups', (request, response) => {
    const record = groups.createGroupRecord(groupSchema.parse(request.body), request.user);
    records.push(record);
    response.status(201).json(record.group);
  });

  router.get('/groups', ({ user }, response) => {
    response.json(listJoinedRecords(user).map((record) => groups.toSummary(record, user)));
  });

  router.post('/memberships', ({ user, body = {} }, response) => {
    const record = records.find(({ group }) =>
      body.groupId
        ? group.isPublic && group.id === body.groupId
        : group.inviteCode === body.inviteCode,
    );
    requireCondition(record, body.groupId ? 'group_not_found' : 'code_not_found', 'No such group.');
    groups.addMember(record, user);
    response.status(201).json(record.group);
  });

  router.get('/groups/:groupId/board', (request, response) => {
    response.json(groups.toBoard(getJoinedRecord(request)));
  });

  router.post('/groups/:groupId/rounds', (request, response) => {
    const record = getJoinedRecord(request);
    const { group, rounds } = record;
    requireCondition(group.adminId === request.user.id, 'admin_required', 'Not the admin.');
    const { round } = rounds.find(({ round }) => round.id === request.body?.currentRoundId) ?? {};
    requireCondition(round, 'round_not_found', 'currentRoundId is not a round of the group.');
    if (round.id === group.currentRoundId) {
      requireCondition(round.status === 'complete', 'round_not_complete', 'A part is unread.');
      groups.startRound(record);
    }
    response.status(201).json(groups.toBoard(record));
  });

  for (const [name, getChanges] of Object.entries(PART_ACTIONS)) {
    router.post(`/parts/:partId/${name}`, (request, response) => {
      const body = (name === 'read' ? markSchema : versionSchema).parse(request.body);
      const { group, roundRecord, part } = getJoinedPart(request);
      const userId = request.user.id;
      const isRepeatedMark = name === 'read' && part.claimedBy === userId;
      const isCurrentRound = part.roundId === group.currentRoundId;
      requireCondition(isCurrentRound || isRepeatedMark, 'round_closed', 'A later round started.');
      const changes = getChanges(part, { ...body, userId, isAdmin: group.adminId === userId });
      if (changes) {
        groups.changePart(part, changes);
        groups.updateRoundStatus(roundRecord);
      }
      response.json(part);
    });
  }
  return router;
}

function sendError(error, request, response, next) {
  const isInvalidBody = error instanceof z.ZodError || error.type === 'entity.parse.failed';
  const apiError = isInvalidBody ? new ApiError('invalid_request', error.message) : error;
  if (!(apiError instanceof ApiError)) return next(error);
  return response.status(apiError.status).json({ code: apiError.code, detail: apiError.message });
}

/** Returns an `http.Server` with empty state; the caller starts and closes it. */
export function createInMemoryServer() {
  const app = express();
  app.use('/api', express.json(), createUserRouter(), createGroupRouter());
  app.use((request) => {
    throw new ApiError('not_found', `The in-memory server has no route ${request.path}.`);
  });
  app.use(sendError);
  return http.createServer(app);
}
