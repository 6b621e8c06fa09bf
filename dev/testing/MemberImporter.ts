import type { Selectable } from 'kysely';

import type { Members } from '@server/db/tables';
import type {
  ImportAnswers,
  ImportOption,
  ImportQuestion,
  ImportResult,
} from '@stickside/contract';

import { buildCsvFile, type ImportFile } from './factories/importFiles';
import type { TestMember } from './factories/members';
import type { TestServer } from './TestServer';

type MemberFile = ImportFile | string[];

interface ImportOptions {
  answers?: ImportAnswers;
  endMissingRoles?: boolean;
}

/** Sends member files as `admin`, and reads the club's rows. A file can be the lines of a CSV file. */
export class MemberImporter {
  constructor(
    private readonly server: TestServer,
    private readonly admin: TestMember,
  ) {}

  private async sendFile(
    file: MemberFile,
    { answers, endMissingRoles = false }: ImportOptions,
    dryRun: boolean,
  ): Promise<ImportResult> {
    const { body } = await this.server.request('importMembers', {
      as: this.admin,
      file: Array.isArray(file) ? buildCsvFile(...file) : file,
      fields: { answers },
      query: { dryRun: String(dryRun), endMissingRoles: String(endMissingRoles) },
    });
    return body;
  }

  previewFile(file: MemberFile, options: ImportOptions = {}): Promise<ImportResult> {
    return this.sendFile(file, options, true);
  }

  saveFile(file: MemberFile, options: ImportOptions = {}): Promise<ImportResult> {
    return this.sendFile(file, options, false);
  }

  /** Gives each question its first option of the kind that `selectKind` returns, and saves `file`. */
  async saveAnsweredFile(
    file: MemberFile,
    selectKind: (question: ImportQuestion) => ImportOption['kind'] | undefined,
    answers: ImportAnswers = {},
  ): Promise<ImportResult> {
    const { questions } = await this.previewFile(file, { answers });
    const newAnswers = questions
      .filter(question => question.answer === undefined)
      .map(question => {
        const option = question.options.find(({ kind }) => kind === selectKind(question));
        if (!option) throw new Error(`selectKind selects no option of ${JSON.stringify(question)}`);
        return [question.id, option.value] as const;
      });
    return newAnswers.length > 0
      ? this.saveAnsweredFile(file, selectKind, { ...answers, ...Object.fromEntries(newAnswers) })
      : this.saveFile(file, { answers });
  }

  /** Lists the members who are neither an admin nor deleted. */
  listMembers(): Promise<Selectable<Members>[]> {
    return this.server.db
      .selectFrom('members')
      .selectAll()
      .where(eb => eb.and({ clubId: this.admin.clubId, isAdmin: false }))
      .where('status', '<>', 'deleted')
      .orderBy('name')
      .orderBy('email')
      .orderBy('memberNumber')
      .execute();
  }

  /** Returns texts such as "MO14-1 player". */
  async listRoles(): Promise<string[]> {
    const rows = await this.server.db
      .selectFrom('teamRoles')
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['name', 'role'])
      .where('teams.clubId', '=', this.admin.clubId)
      .execute();
    return rows.map(({ name, role }) => `${name} ${role}`).sort();
  }

  /** Returns texts such as "anouk@example.org > Noor Bakker", with the name of a parent without an address. */
  async listLinks(): Promise<string[]> {
    const rows = await this.server.db
      .selectFrom('parentLinks')
      .innerJoin('members as parent', 'parent.id', 'parentId')
      .innerJoin('members as child', 'child.id', 'childId')
      .select(['parent.email', 'parent.name', 'child.name as childName'])
      .where('parentLinks.clubId', '=', this.admin.clubId)
      .execute();
    return rows.map(({ email, name, childName }) => `${email ?? name} > ${childName}`).sort();
  }
}
