import type {INestApplication} from '@nestjs/common';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {errorResponseSchema, PROTOCOL_VERSION} from '@tallygoose/core/protocol';

/** Serves `GET /openapi.json`, generated on first use from the schemas that validate the requests. */
export function registerOpenApiRoute(app: INestApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle('Tallygoose API')
    .setVersion(String(PROTOCOL_VERSION))
    .addBearerAuth({type: 'http', bearerFormat: 'session token'})
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'Error',
      standardSchema: errorResponseSchema,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, baseDocument),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}
