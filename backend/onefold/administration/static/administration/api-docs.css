/* Swagger UI's own version badges have a contrast below 4.5. */
.swagger-ui .info .title small,
.swagger-ui .info .title small.version-stamp {
  background: #3b4151;
}
