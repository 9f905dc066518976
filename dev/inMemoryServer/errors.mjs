const STATUS_BY_CODE = {
  invalid_token: 401,
  admin_required: 403,
  code_not_found: 404,
  group_not_found: 404,
  not_found: 404,
  part_not_found: 404,
  recovery_code_not_found: 404,
  round_not_found: 404,
  identity_conflict: 409,
  part_already_read: 409,
  part_changed: 409,
  part_taken: 409,
  round_closed: 409,
  round_not_complete: 409,
  invalid_request: 422,
};

export class ApiError extends Error {
  constructor(code, detail) {
    super(detail);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

export function requireCondition(condition, code, detail) {
  if (!condition) throw new ApiError(code, detail);
}
