import { gripSchema, MAX_GRIPS_PER_BOARD, nameSchema } from '@hangboard/core';
import { z } from 'zod';

const lengthMmSchema = z.number().positive().max(2_000);
const coordinateMmSchema = z.number().min(0).max(2_000);

const catalogGripSchema = z.strictObject({
  ...gripSchema.pick({ id: true, number: true, side: true, type: true }).shape,
  shape: z.enum(['slot', 'round', 'ledge', 'surface', 'dome']),
  centerXMm: coordinateMmSchema,
  centerYMm: coordinateMmSchema,
  widthMm: lengthMmSchema,
  heightMm: lengthMmSchema,
  rotationDeg: z.number().min(-180).max(180).optional(),
  ...gripSchema.pick({ depthMm: true, fingerCount: true }).shape,
  angleDeg: z.number().min(0).max(90).nullable(),
});
export type CatalogGrip = z.infer<typeof catalogGripSchema>;

/** The content of one file in `catalog/`. docs/adding-a-board.md describes each field. */
export const catalogFileSchema = z
  .strictObject({
    maker: nameSchema,
    name: nameSchema,
    featuredRank: z.int().positive().optional(),
    material: z.enum(['wood', 'resin', 'metal']),
    color: z
      .string()
      .regex(/^#[0-9a-f]{6}$/)
      .optional(),
    mount: z.enum(['wall', 'portable']),
    widthMm: lengthMmSchema,
    heightMm: lengthMmSchema,
    thicknessMm: lengthMmSchema.nullable(),
    isSizePublished: z.boolean(),
    isTypeInferred: z.boolean().optional(),
    sources: z.array(z.url()).min(1),
    outlinesMm: z.array(z.array(z.tuple([coordinateMmSchema, coordinateMmSchema])).min(3)).min(1),
    grips: z.array(catalogGripSchema).min(1).max(MAX_GRIPS_PER_BOARD),
  })
  .superRefine(({ grips, widthMm, heightMm }, context) => {
    grips.forEach((grip, gripIndex) => {
      const addIssue = (message: string): void =>
        context.addIssue({ code: 'custom', path: ['grips', gripIndex], message });

      if (grip.centerXMm > widthMm || grip.centerYMm > heightMm) {
        addIssue(`The centre of grip ${grip.number} must lie within ${widthMm} x ${heightMm} mm`);
      }
      if (grips.findIndex(({ id }) => id === grip.id) < gripIndex) {
        addIssue(`id ${grip.id} is already used; omit the id of a new grip`);
      }
      const sides = grips.filter(({ number }) => number === grip.number).map(({ side }) => side);
      if (!['center', 'left,right'].includes(sides.sort().join())) {
        addIssue(
          `number ${grip.number} must have sides "center" or "left,right", received "${sides.join()}"`,
        );
      }
    });
  });
export type CatalogFile = z.infer<typeof catalogFileSchema>;

export interface CatalogBoard extends CatalogFile {
  slug: string;
}
