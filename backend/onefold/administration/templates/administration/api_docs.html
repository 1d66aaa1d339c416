{% load static %}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Onefold API</title>
  <link rel="icon" href="{% static 'core/icon.svg' %}">
  <link rel="stylesheet" href="{% static 'drf_spectacular_sidecar/swagger-ui-dist/swagger-ui.css' %}">
  <link rel="stylesheet" href="{% static 'administration/api-docs.css' %}">
</head>
<body>
  <div id="reference"></div>
  <script src="{% static 'drf_spectacular_sidecar/swagger-ui-dist/swagger-ui-bundle.js' %}"></script>
  <script src="{% static 'administration/api-docs.js' %}"></script>
</body>
</html>
