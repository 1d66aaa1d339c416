/* Swagger UI's own version badges and links have a contrast below 4.5. */
.swagger-ui .info .title small,
.swagger-ui .info .title small.version-stamp {
  background: #3b4151;
}

.swagger-ui .info a {
  color: #1565c0;
}
