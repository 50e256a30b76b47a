import {applyDecorators, HttpCode, HttpStatus, Param} from '@nestjs/common';
import {ApiResponse} from '@nestjs/swagger';
import {uuidSchema} from '@tallygoose/core';
import type {z} from 'zod';

/** Sets a route's status, and documents its response body. */
export function JsonResponse(schema: z.ZodType, status = HttpStatus.OK) {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({status, standardSchema: schema}),
  );
}

export const EmptyResponse = () => HttpCode(HttpStatus.NO_CONTENT);

export const UuidParam = (name: string) => Param(name, {schema: uuidSchema});
