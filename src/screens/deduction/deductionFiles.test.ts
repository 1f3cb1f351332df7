import Papa from 'papaparse';
import { buildDeductionYear } from '@domain/deduction';
import type { Claim, Cost } from '@domain/records';
import { buildClaim, buildCost } from '@test/factories';
import { buildListFile, buildTaxFormFile, type FileBuilder } from './deductionFiles';

const ROLE_NAMES = { patient: 'Aoi', partner: 'Ren Takahashi' };

function readRows(buildFile: FileBuilder, costs: Cost[], claims: Claim[] = []): string[][] {
  const { content } = buildFile(buildDeductionYear('2027', costs, claims), ROLE_NAMES);
  return Papa.parse<string[]>(content, { skipEmptyLines: true }).data;
}

describe('the full list', () => {
  it('holds every cost of the year and a total', () => {
    const costs = [
      buildCost({ date: '2026-12-31' }),
      buildCost({ date: '2027-01-01', note: 'Scan' }),
      buildCost({ date: '2027-01-02', category: 'other', isDeductible: false, amountYen: 300 }),
    ];

    expect(readRows(buildListFile, costs)).toEqual([
      ['Date', 'Payee', 'Amount (yen)', 'Category', 'Who was treated', 'Deductible', 'Note'],
      ['2027-01-01', 'Sakura Clinic', '5000', 'Consultation', 'Aoi', 'Yes', 'Scan'],
      ['2027-01-02', 'Sakura Clinic', '300', 'Other', 'Aoi', 'No', ''],
      ['Total', '', '5300', '', '', '', ''],
    ]);
  });

  it('escapes a note that looks like a formula', () => {
    expect(readRows(buildListFile, [buildCost({ note: '=A1' })])[1]).toContain('\u200B=A1');
  });
});

describe('the tax form', () => {
  it("uses the agency's column order and has no total row", () => {
    const cost = buildCost();
    const claim = buildClaim({ status: 'paid', amountReceivedYen: 2000, costIds: [cost.id] });

    expect(readRows(buildTaxFormFile, [cost], [claim]).map((row) => row.join('|'))).toEqual([
      '医療を受けた人|病院・薬局などの名称|診療・治療|医薬品購入|介護保険サービス|その他の医療費|支払った医療費の金額|左のうち、補填される金額|支払年月日',
      'Aoi|Sakura Clinic|該当する||||5000|2000|2027/01/08',
    ]);
  });

  it.each([
    ['medication', ['', '該当する', '', '']],
    ['transport', ['', '', '', '該当する']],
    ['other', ['', '', '', '該当する']],
  ] as const)('marks the column of the category %s', (category, expectedCells) => {
    const [, row] = readRows(buildTaxFormFile, [buildCost({ category })]);

    expect(row?.slice(2, 6)).toEqual(expectedCells);
  });

  it('omits a cost that is not deductible', () => {
    expect(readRows(buildTaxFormFile, [buildCost({ isDeductible: false })])).toHaveLength(1);
  });

  it('truncates the names to 10 and 20 code points', () => {
    const cost = buildCost({ recipientRole: 'partner', payee: '𠮷'.repeat(21) });

    const [, row] = readRows(buildTaxFormFile, [cost]);

    expect(row?.slice(0, 2)).toEqual(['Ren Takaha', '𠮷'.repeat(20)]);
  });

  it('escapes a payee that looks like a formula', () => {
    expect(readRows(buildTaxFormFile, [buildCost({ payee: '=1+1' })])[1]).toContain('\u200B=1+1');
  });
});
