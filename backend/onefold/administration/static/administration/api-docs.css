/* Swagger UI's own version badges, links and Authorize button have a contrast below 4.5. */
.swagger-ui .info .title small,
.swagger-ui .info .title small.version-stamp {
  background: #3b4151;
}

.swagger-ui .info a {
  color: #1565c0;
}

.swagger-ui .btn.authorize {
  color: #1b5e20;
}
