import { findQueryProblem, QUERY_LIMITS } from "@ramen-log/domain/text/query";
import Joi from "joi";

const withinQueryLimits = (query, helpers) =>
  findQueryProblem(query) ? helpers.error("string.max") : query;

const degrees = (limit) => Joi.number().unsafe().min(-limit).max(limit);

export const placeSearchSchema = Joi.object({
  q: Joi.string()
    .trim()
    .when("lat", { is: Joi.exist(), then: Joi.allow(""), otherwise: Joi.required() })
    .custom(withinQueryLimits)
    .messages({
      "string.max": `"q" must be at most ${QUERY_LIMITS.characters} characters and ${QUERY_LIMITS.words} words`,
    }),
  lat: degrees(90),
  lng: degrees(180),
}).and("lat", "lng");
