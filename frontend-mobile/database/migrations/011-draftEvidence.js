export const DRAFT_EVIDENCE_SCHEMA = [];
