import { createConnection } from "@/database/connection";
import { addFieldColumns } from "@/database/fieldColumns";
import { BOWLS_SCHEMA } from "@/database/migrations/001-bowls";
import { DRAFTS_SCHEMA } from "@/database/migrations/002-drafts";
import { SEARCH_SCHEMA } from "@/database/migrations/003-search";
import { PHOTOS_SCHEMA } from "@/database/migrations/004-photos";
import { SYNC_SCHEMA } from "@/database/migrations/005-sync";
import { BRIEF_STAMPS_SCHEMA } from "@/database/migrations/006-briefStamps";
import { INDEX_SEGMENTS_SCHEMA } from "@/database/migrations/007-indexSegments";
import { FIELDS_SCHEMA } from "@/database/migrations/008-fields";
import { SEARCH_KINDS_SCHEMA } from "@/database/migrations/009-searchKinds";
import { DRAFT_EVIDENCE_SCHEMA } from "@/database/migrations/010-draftEvidence";
import { PHOTO_PICKS_SCHEMA } from "@/database/migrations/011-photoPicks";
import { IMPORTS_SCHEMA } from "@/database/migrations/012-imports";
import { ACCOUNT_SCHEMA } from "@/database/migrations/013-account";
import { LINEAGE_SCHEMA } from "@/database/migrations/014-lineage";
import { refreshIndex } from "@/database/searchRebuild";
import { NewerDataError } from "@/utils/errors";

// A journal's format version is the number of these that it has run. Only ever append.
// Each is a list of steps: SQL, or a function that takes the transaction.
const MIGRATIONS = [
  BOWLS_SCHEMA,
  DRAFTS_SCHEMA,
  SEARCH_SCHEMA,
  PHOTOS_SCHEMA,
  SYNC_SCHEMA,
  BRIEF_STAMPS_SCHEMA,
  INDEX_SEGMENTS_SCHEMA,
  FIELDS_SCHEMA,
  SEARCH_KINDS_SCHEMA,
  DRAFT_EVIDENCE_SCHEMA,
  PHOTO_PICKS_SCHEMA,
  IMPORTS_SCHEMA,
  ACCOUNT_SCHEMA,
  LINEAGE_SCHEMA,
];

const migrate = async (journal) => {
  const [{ user_version: version }] = await journal.query("PRAGMA user_version");
  if (version > MIGRATIONS.length) throw new NewerDataError();
  await journal.transaction(async (tx) => {
    for (const step of MIGRATIONS.slice(version).flat()) {
      await (typeof step === "string" ? tx.query(step) : step(tx));
    }
    if (version < MIGRATIONS.length) await tx.query(`PRAGMA user_version = ${MIGRATIONS.length}`);
    await addFieldColumns(tx);
  });
};

// `driver` is what device/sqlite opens: {query(sql, params), close()}.
export const openJournal = async (driver) => {
  const journal = createConnection(driver);
  try {
    // In KiB. A phone's default of 2 MB would spill a pulled page of bowls before its commit.
    await journal.query("PRAGMA cache_size = -16000");
    await migrate(journal);
    await refreshIndex(journal);
  } catch (error) {
    await journal.close();
    throw error;
  }
  return journal;
};
