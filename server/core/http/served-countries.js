import { badField } from '../refusal.js';

export function requireServed(ctx, country) {
  if (!ctx.config.countries.includes(country)) throw badField('country', 'country_not_served');
}

/**
 * Refuses a `country` in any body or query that the operator does not serve. People already in a country that was
 * withdrawn may still name it, so that they can finish their orders and edit their profile.
 */
export function guardCountries(app, ctx) {
  app.addHook('preHandler', async ({ body, query, user, is404 }) => {
    const country = body?.country ?? query.country;
    if (country && country !== user?.country && !is404) requireServed(ctx, country);
  });
}
